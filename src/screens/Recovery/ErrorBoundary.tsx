import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryState {
  crash: { error: unknown } | null;
}

/** Replaces its children with CrashScreen after a render error, and mounts them afresh on request. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    return crash ? (
      <CrashScreen
        error={crash.error}
        onRecover={() => this.setState({ crash: null })}
      />
    ) : (
      this.props.children
    );
  }
}
