import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ToastProvider } from '../../contexts/ToastProvider';
import { ErrorBoundary } from './ErrorBoundary';

it('mounts its children again on "Back to start" after a render error', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
    { wrapper: ToastProvider }
  );
  Child.mockReturnValue(<Text>Leases</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Back to start' }));

  expect(screen.getByText('Leases')).toBeOnTheScreen();
});
