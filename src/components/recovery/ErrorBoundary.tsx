import { Component, type ReactNode } from 'react';

import { RecoveryView } from './RecoveryView';
import type { CrashReporter } from '../../services/api/crashReporter';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The stores sit above this boundary, so the connection and a running update outlast an error. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    void this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryView onReload={() => this.setState({ hasError: false })} />;
  }
}
