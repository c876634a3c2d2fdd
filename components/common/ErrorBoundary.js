import { Component } from 'react';

/** Renders `Fallback`, with an `onRetry` prop, after a descendant throws. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
