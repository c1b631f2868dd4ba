import { Component } from 'react';
import EmptyState from './EmptyState.jsx';

/** Restarting mounts the app again. Records and drafts are already on disk, so none is lost. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        hint="Your work is saved on this tablet, including anything not sent yet."
        action={{
          label: 'Restart Sightglass',
          icon: 'restart',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
