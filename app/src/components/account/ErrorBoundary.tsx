import { Component, type PropsWithChildren } from 'react';
import { reportError } from '../../services/crashReports';
import { forgetIncomingLink } from '../../services/incomingLink';
import { CrashNotice } from './CrashNotice';

export class ErrorBoundary extends Component<PropsWithChildren> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportError(error);
  }

  handleRestart = () => {
    // Otherwise the app would open the screen that just crashed.
    forgetIncomingLink();
    this.setState({ hasCrashed: false });
  };

  override render() {
    return this.state.hasCrashed ? <CrashNotice onRestart={this.handleRestart} /> : this.props.children;
  }
}
