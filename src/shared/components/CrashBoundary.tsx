import { Component, type PropsWithChildren } from 'react';
import { FailureScreen } from './FailureScreen';

/** Catches a failed render or query, and offers a fresh start. */
export class CrashBoundary extends Component<PropsWithChildren> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FailureScreen
        message="Something went wrong"
        hint="Everything that you saved is still on this device."
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
