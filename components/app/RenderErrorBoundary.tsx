import { Component, type ReactNode } from 'react';

import type { ServiceContext } from '@/lib/services/context';
import { recordError } from '@/lib/services/diagnostics';

import { FatalErrorScreen } from './FatalErrorScreen';

type BoundaryProps = { context: ServiceContext; children: ReactNode };
type BoundaryState = { failure: { error: unknown } | null };

/** Unlike the router's boundary around it, this one has the services and can record the error. */
export class RenderErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  override state: BoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { failure: { error } };
  }

  override componentDidCatch(error: unknown): void {
    void recordError(this.props.context, 'renderScreen', error);
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return (
      <FatalErrorScreen error={failure.error} retry={() => this.setState({ failure: null })} />
    );
  }
}
