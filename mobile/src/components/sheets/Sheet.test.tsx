import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { RuntimeProvider } from '../../contexts/runtimeContexts';
import { Sheet } from './Sheet';

const ANIMATION_DURATION_MS = 1000;

const runtime = { services: { deviceEvents: { addBackButtonListener: jest.fn() } } };
const onClose = jest.fn();

function dragSheet(translationY) {
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  fireGestureHandler(gesture, [{ translationY: 0 }, { translationY }, { translationY }]);
  act(() => jest.advanceTimersByTime(ANIMATION_DURATION_MS));
}

function getPanelTransform() {
  const [panel] = screen.root.findAll(({ props }) => props.jestAnimatedStyle?.value.transform);
  return getAnimatedStyle(panel).transform;
}

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <RuntimeProvider value={runtime}>
      <Sheet title="Currency" onClose={onClose} />
    </RuntimeProvider>
  );
});

describe('Sheet', () => {
  it('announces its title to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Currency');
  });

  it.each([
    [40, 0],
    [200, 1],
  ])('after a drag of %i points calls onClose %i times', (translationY, expectedCallCount) => {
    dragSheet(translationY);

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('returns to its position when onClose does not unmount it', () => {
    dragSheet(200);

    expect(getPanelTransform()).toEqual([{ translateY: 0 }]);
  });
});
