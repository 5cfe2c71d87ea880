import { Component, type ContextType, type ReactNode } from 'react';

import { Screen } from 'src/components/common/layout/Screen';
import { PlatformContext } from 'src/platform';

import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  static override contextType = PlatformContext;

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override state: ErrorBoundaryState = { hasError: false };

  override componentDidCatch(error: Error): void {
    const platform = this.context as ContextType<typeof PlatformContext>;
    platform?.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Fieldtally ran into a problem. Your saved work is safe."
          action={{
            label: 'Try again',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
