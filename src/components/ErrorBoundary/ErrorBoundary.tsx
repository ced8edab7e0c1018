import { Component, type ReactNode } from "react";

import { RetryState } from "src/components/RetryState/RetryState";
import { Screen } from "src/components/Screen/Screen";

interface Props {
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** React logs the error itself. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <RetryState
          title="Something went wrong"
          message="Everything you saved is still on this phone."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
