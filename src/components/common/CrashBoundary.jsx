import { Component } from 'react';
import EmptyState from './EmptyState.jsx';
import Screen from './Screen.jsx';

/** Catches a crash in its children, and offers a way on in a `frame` (Screen or Sheet). */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { frame: Frame = Screen, children } = this.props;
    if (!this.state.crashed) {
      return children;
    }
    return (
      <Frame title="Something went wrong">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="This couldn’t be shown"
          hint="Everything that you saved is still on this phone."
          action={{
            label: 'Try again',
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </Frame>
    );
  }
}
