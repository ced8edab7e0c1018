import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { AppText } from "src/components/AppText/AppText";

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText role="alert" variant="secondary" color="danger">
      {message}
    </AppText>
  ) : null;
}
