import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../../../services/types';
import { BlockingNotice } from './BlockingNotice';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a rendering error and offers to mount `children` again. The queues keep sending meanwhile. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <BlockingNotice
        reason="crash"
        onContinue={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
