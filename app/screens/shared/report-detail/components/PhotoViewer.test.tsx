import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createStandIns } from '../../../../../dev/stand-ins';
import { ServicesContext } from '../../../../context/ServicesContext';
import { ThemeProvider } from '../../../../context/ThemeContext';
import { PhotoViewer } from './PhotoViewer';

/** Longer than the zoom animation. */
const ANIMATION_MS = 1000;

async function performGesture(testId: string, events: object[] = []) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_MS));
}

function dragBy(translationX: number) {
  return performGesture('photo-pan', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { translationX },
    { state: State.END, translationX },
  ]);
}

function pinchBy(scale: number) {
  return performGesture('photo-pinch', [
    { state: State.BEGAN, scale: 1 },
    { state: State.ACTIVE, scale: 1 },
    { scale },
    { state: State.END, scale },
  ]);
}

function getTransform() {
  const { transform } = getAnimatedStyle(screen.getByTestId('zoomed-photo')) as { transform: object[] };
  return Object.assign({}, ...transform) as { scale: number; translateX: number };
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <ServicesContext value={createStandIns('https://api.example')}>
      <ThemeProvider>
        <PhotoViewer paths={['/photos/0', '/photos/1', '/photos/2']} initialIndex={1} onClose={() => {}} />
      </ThemeProvider>
    </ServicesContext>,
  );
});

afterEach(() => jest.useRealTimers());

test.each([
  [-100, 'Photo 3 of 3'],
  [100, 'Photo 1 of 3'],
  [-40, 'Photo 2 of 3'],
])('a drag of %i px from the second photo shows %s', async (distance, expectedPosition) => {
  await dragBy(distance);

  expect(screen.getByText(expectedPosition)).toBeOnTheScreen();
});

test('a swipe stops at the last photo', async () => {
  await dragBy(-100);

  await dragBy(-100);

  expect(screen.getByText('Photo 3 of 3')).toBeOnTheScreen();
});

test.each([
  [2, 2],
  [10, 4],
  [0.5, 1],
])('a pinch by %d zooms to %d', async (factor, expectedScale) => {
  await pinchBy(factor);

  expect(getTransform().scale).toBe(expectedScale);
});

test('a double tap zooms in', async () => {
  await performGesture('photo-double-tap');

  expect(getTransform().scale).toBe(2.5);
});

describe('a zoomed photo', () => {
  beforeEach(() => pinchBy(2));

  test('follows a drag instead of changing', async () => {
    await dragBy(-100);

    expect(getTransform().translateX).toBe(-50);
    expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
  });

  test('stops at its edge', async () => {
    await dragBy(10_000);

    expect(getTransform().translateX).toBe(Dimensions.get('window').width / 4);
  });

  test('is centered at its original size after a double tap', async () => {
    await dragBy(100);

    await performGesture('photo-double-tap');

    expect(getTransform()).toMatchObject({ scale: 1, translateX: 0 });
  });
});
