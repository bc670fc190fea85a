import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { FontScaleLimit } from '@/components/ui/font-scale';
import { CONTENT_COLUMN, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** A panel at the bottom of a running camera. Content that can outgrow it must scroll. */
export function CameraPanel({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  panel: {
    ...CONTENT_COLUMN,
    maxHeight: '56%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.card,
  },
}));
