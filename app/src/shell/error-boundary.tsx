import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Stack } from '../ui/layout';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches a render error, or a script that failed to load. Either would otherwise leave a blank screen. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Stack role="main" gap={0} align="center" isFlexible style={{ justifyContent: 'center' }}>
        <EmptyState
          icon="alert"
          title="Something went wrong"
          message="This screen could not be shown."
          action={{ label: 'Retry', onPress: () => void reloadAppAsync() }}
        />
        {/* Remounting creates a new navigator, which starts at the home screen. */}
        <Button variant="link" label="Go to the home screen" onPress={() => this.setState({ hasError: false })} />
      </Stack>
    );
  }
}
