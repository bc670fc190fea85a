import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** A pull-to-refresh control that spins only for the user's own pull, not for background fetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const theme = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={theme.foreground.muted}
      colors={[theme.accent]}
      progressBackgroundColor={theme.card}
    />
  );
}
