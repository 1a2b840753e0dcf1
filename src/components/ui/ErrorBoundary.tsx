import { Component, type PropsWithChildren } from 'react';

import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (this.state.hasFailed) {
      return <FailureScreen failure="crash" onRetry={() => this.setState({ hasFailed: false })} />;
    }
    return this.props.children;
  }
}
