import { Component, type ReactNode } from 'react';

import type { Device } from '../../core/device/device';

import { FailureView } from './FailureView';

interface ErrorBoundaryProps {
  device: Device;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.device.crashReporter.reportError(error);
    this.props.device.lifecycle.hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureView
        title="Bargemark ran into a problem"
        message="Your surveys are saved on this phone. Restart to carry on."
        actionLabel="Restart"
        onAction={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
