import type { ReactElement } from "react";

import { EmptyState } from "src/components/EmptyState/EmptyState";
import type { IconName } from "src/components/Icon/Icon";

interface Props {
  icon?: IconName;
  title: string;
  message?: string;
  onRetry: () => void;
}

/** Replaces content that failed to load. Its container must scroll. */
export function RetryState({ icon = "refresh", title, message, onRetry }: Props): ReactElement {
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ title: "Try again", onPress: onRetry }}
    />
  );
}
