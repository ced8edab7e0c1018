import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useAppSelector } from "src/hooks/store";
import { useServices } from "src/hooks/useServices";
import { selectSettings } from "src/redux/settings/settingsSlice";

/** While `isRunning`, reads `text` aloud or, if that setting is off, announces it to a screen reader. */
export function useStepSpeech(text: string, isRunning: boolean): { hasSpeechFailed: boolean } {
  const { logger, speech } = useServices();
  const isReadAloudEnabled = useAppSelector((state) => selectSettings(state).isReadAloudEnabled);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    if (!isReadAloudEnabled) {
      AccessibilityInfo.announceForAccessibility(text);
      return;
    }
    speech.speak(text).catch((error: unknown) => {
      logger.logError(error);
      setHasFailed(true);
    });
    return () => speech.stop();
  }, [isReadAloudEnabled, isRunning, logger, speech, text]);

  return { hasSpeechFailed: hasFailed && isReadAloudEnabled };
}
