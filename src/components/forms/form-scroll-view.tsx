import { type PropsWithChildren, type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, type StyleProp, TextInput, View, type ViewStyle } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

/** Leaves room for the error under the input. */
const INPUT_MARGIN = SPACING.xxl;

interface FormScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
  contentStyle: StyleProp<ViewStyle>;
}

/**
 * Keeps the focused input in view while a `KeyboardAvoidingView` shrinks this view.
 * `KeyboardAwareScrollView` would add the keyboard's height a second time.
 */
export function FormScrollView({
  scrollRef: externalRef,
  contentStyle,
  children,
}: PropsWithChildren<FormScrollViewProps>) {
  const internalRef = useRef<ScrollView>(null);
  const scrollRef = externalRef ?? internalRef;
  const contentRef = useRef<View>(null);
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, inputHeight: 0 });

  function revealFocusedInput({ onlyIfResized = false } = {}) {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    // The callback is not called for an input outside `contentRef`.
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const metrics = metricsRef.current;
      if (onlyIfResized && height === metrics.inputHeight) return;
      metrics.inputHeight = height;
      const minOffset = top + height + INPUT_MARGIN - metrics.viewportHeight;
      if (metrics.offset < minOffset)
        scrollRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  // Also fires when the focus moves to another input.
  const handleKeyboardShow = useEffectEvent(() => revealFocusedInput());
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => handleKeyboardShow());
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        metricsRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        metricsRef.current.viewportHeight = nativeEvent.layout.height;
        revealFocusedInput();
      }}
      // Follows a growing multiline input, without undoing a form's own scroll to a new error.
      onContentSizeChange={() => revealFocusedInput({ onlyIfResized: true })}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
