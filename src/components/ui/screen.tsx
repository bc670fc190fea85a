import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimit } from '@/components/ui/font-scale';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { CONTENT_COLUMN, SIZE, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

/** Keeps the focused field, and the error under it, above a footer that sits on the keyboard. */
const FOCUSED_FIELD_OFFSET = SIZE.mainButton + 2 * SPACING.md + SPACING.xxxl;

/** The page: a `Header`, then a `ScreenBody` or a list, then an optional `ScreenFooter`. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** Controls that stay under the header while the content scrolls, such as search and filters. */
export function ScreenToolbar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.toolbar}>{children}</View>;
}

interface ScreenBodyProps {
  onRefresh?: () => Promise<unknown>;
}

export function ScreenBody({ onRefresh, children }: PropsWithChildren<ScreenBodyProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={refreshControl}
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.body, { paddingBottom: insets.bottom + SPACING.lg }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

interface ScreenFooterProps {
  /** True on a tab, where the tab bar already clears the home bar. */
  isAboveTabBar?: boolean;
}

/** The main actions, pinned above the home bar or the keyboard. */
export function ScreenFooter({
  isAboveTabBar = false,
  children,
}: PropsWithChildren<ScreenFooterProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, !isAboveTabBar && { paddingBottom: insets.bottom }]}>
        <View style={styles.footerContent}>
          <FontScaleLimit>{children}</FontScaleLimit>
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
  toolbar: { ...CONTENT_COLUMN, gap: 6, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  scrollContent: { flexGrow: 1 },
  body: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  footer: { backgroundColor: theme.card, borderTopWidth: 1, borderTopColor: theme.divider },
  footerContent: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
