import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

/** Catches a crash in a screen. The sync engine lives outside React and keeps running. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen reason="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
