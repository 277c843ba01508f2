import { Component, type ReactNode } from 'react';
import { ThemeProvider } from '../../themes/ThemeProvider';
import { Screen } from '../layout/Screen';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ThemeProvider appearance="system">
        <Screen>
          <ErrorState
            error={null}
            onRetry={() => this.setState({ hasError: false })}
          />
        </Screen>
      </ThemeProvider>
    );
  }
}
