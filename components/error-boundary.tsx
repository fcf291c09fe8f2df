import { Component, type ReactNode } from 'react';

import { ErrorState } from './query-view';
import { Screen } from './screen';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a crashed screen tree with a retry that mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}
