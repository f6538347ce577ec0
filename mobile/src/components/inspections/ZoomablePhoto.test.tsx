import { render, screen, waitFor } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { ZoomablePhoto } from './ZoomablePhoto';

describe('ZoomablePhoto', () => {
  it.each([
    [-100, 1],
    [100, -1],
  ])('after a pan of %i points calls onSwipe with %i', async (translationX, expectedStep) => {
    const onSwipe = jest.fn();
    render(<ZoomablePhoto label="Kitchen" uri="file:///kitchen.jpg" onSwipe={onSwipe} />);
    const [, pan] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();

    fireGestureHandler(pan, [{ translationX }]);

    await waitFor(() => expect(onSwipe).toHaveBeenCalledWith(expectedStep));
  });
});
