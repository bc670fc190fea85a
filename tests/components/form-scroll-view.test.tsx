import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { type MeasureLayoutOnSuccessCallback, type ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { FormScrollView } from '@/components/forms/form-scroll-view';

const scrollRef = createRef<ScrollView>();
const getFocusedInput = jest.fn();

beforeEach(() => {
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockImplementation(getFocusedInput);
  render(<FormScrollView scrollRef={scrollRef} contentStyle={null} />);
});

function setInputLayout({ top, height }: { top: number; height: number }) {
  getFocusedInput.mockReturnValue({
    measureLayout: (_ancestor: unknown, onSuccess: MeasureLayoutOnSuccessCallback) =>
      onSuccess(0, top, 300, height),
  });
}

function setViewportHeight(height: number) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

it('scrolls to an input, and the error under it, that the keyboard pushes out of view', () => {
  setInputLayout({ top: 400, height: 50 });

  setViewportHeight(200);

  expect(scrollRef.current?.scrollTo).toHaveBeenCalledWith({ y: 282, animated: false });
});

it('does not scroll while the input is in view', () => {
  setInputLayout({ top: 400, height: 50 });
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 350 } } });

  setViewportHeight(200);

  expect(scrollRef.current?.scrollTo).not.toHaveBeenCalled();
});

it('follows a multiline input that grows', () => {
  setInputLayout({ top: 100, height: 50 });
  setViewportHeight(200);

  setInputLayout({ top: 100, height: 90 });
  fireEvent(screen.root, 'contentSizeChange');

  expect(scrollRef.current?.scrollTo).toHaveBeenCalledWith({ y: 22, animated: false });
});

it('does not scroll back to the input when other content grows', () => {
  setInputLayout({ top: 400, height: 50 });
  setViewportHeight(200);

  fireEvent(screen.root, 'contentSizeChange');

  expect(scrollRef.current?.scrollTo).toHaveBeenCalledTimes(1);
});
