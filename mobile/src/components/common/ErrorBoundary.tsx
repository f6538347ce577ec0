import { Component, type PropsWithChildren } from 'react';

import { FailureScreen } from '../layout/FailureScreen';

/** Catches a render error. Recovering mounts `children` again, which resets the navigation. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        detail="Everything you saved is still on this phone."
        actionLabel="Back to start"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
