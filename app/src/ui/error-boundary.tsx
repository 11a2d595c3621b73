import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './recovery-screen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces a tree that failed to render. Playback lives outside React, so it continues. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen messageKey="renderErrorMessage" onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
