import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import { type ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/forms/form-scroll-view';
import { SheetHeader, type SheetHeaderProps } from '@/components/nav/sheet-header';
import { useSheetMotion } from '@/components/nav/use-sheet-motion';
import { Backdrop } from '@/components/ui/backdrop';
import { FontScaleLimit } from '@/components/ui/font-scale';
import { Overlay } from '@/components/ui/overlay';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

interface SheetProps extends SheetHeaderProps {
  /** The main action, which stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Takes the full height, and leaves scrolling and padding to the content, for a `List`. */
  isFullHeight?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A bottom sheet that fills a transparent modal route. */
export function Sheet({
  footer,
  isFullHeight = false,
  scrollRef,
  children,
  ...headerProps
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dragGesture, slideStyle } = useSheetMotion(headerProps.onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}
    >
      <Backdrop onPress={headerProps.onClose} />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={headerProps.onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        {isFullHeight ? (
          children
        ) : (
          <FormScrollView
            scrollRef={scrollRef}
            contentStyle={[styles.content, !footer && styles.withoutFooter]}
          >
            {children}
          </FormScrollView>
        )}
        {footer ? (
          <View style={styles.footer}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A `Sheet` over the current route, for a menu or picker that returns a value to its parent. */
export function OverlaySheet(props: PropsWithChildren<SheetProps>) {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Sheet {...props} />
    </Overlay>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.card,
  },
  fullHeight: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  withoutFooter: { paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
