import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';

import { FormContent } from './ScrollContent';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** Renders a form whose focused input is 96 pt high, and sets its height to each of `viewportHeights`. */
function resizeForm(inputY: number, viewportHeights: number[]) {
  const input = { measureLayout: (_content, onSuccess) => onSuccess(0, inputY, 300, 96) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  render(<FormContent />);
  for (const height of viewportHeights)
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => scrollTo.mockClear());

test('scrolls to an input that the keyboard covers, only on iOS', () => {
  resizeForm(500, [700, 300]);

  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 328 }]] : []);
});

test('does not scroll to an input above the keyboard', () => {
  resizeForm(100, [700, 300]);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('does not scroll when the keyboard closes', () => {
  resizeForm(900, [300, 700]);

  expect(scrollTo).not.toHaveBeenCalled();
});
