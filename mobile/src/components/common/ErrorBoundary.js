import { Component } from 'react';
import { Failure } from './Failure.js';

/** Keeps a fault in one screen from blanking the others. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    return this.state.failed ? <Failure onRetry={() => this.setState({ failed: false })} /> : this.props.children;
  }
}
