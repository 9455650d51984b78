import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState, Illustration } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onReset: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  resetError = (): void => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen header={null}>
        <EmptyState
          image={<Illustration name="watches" />}
          title="Something went wrong"
          message="Pipit couldn’t show this screen. Your watches and their history are safe."
        >
          <Button label="Back to Pipit" onPress={this.resetError} />
        </EmptyState>
      </Screen>
    );
  }
}
