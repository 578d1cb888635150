import { Component, type ReactElement, type ReactNode } from 'react';
import { FailedState } from '../components';
import { Splash } from './Splash';

/** A class, since React catches a failed render in nothing else. */
class ScreenBoundary extends Component<{ children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Splash>
        <FailedState problem={null} onRetry={() => this.setState({ hasFailed: false })} />
      </Splash>
    );
  }
}

/** A navigator's `screenLayout`. A record that cannot be drawn costs its screen, not the app. */
export function inBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
