import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

import { Banner } from "src/components/Banner/Banner";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { ACTION_FAILED_MESSAGE } from "src/domain/failureTexts";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { selectIsAppActive } from "src/redux/device/deviceSlice";
import { unlockJournal } from "src/redux/journalLock/journalLockThunks";

export function LockedScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useAppSelector(selectIsAppActive);
  const unlock = useAsyncAction(() => dispatch(unlockJournal()));

  // Only navigation prompts automatically. A prompt on every foreground would interrupt the Gate, and
  // would repeat after each cancel, because the prompt itself deactivates the app.
  const promptIfActive = useEffectEvent(() => {
    if (isAppActive) {
      unlock.run();
    }
  });
  useEffect(() => {
    if (isFocused) {
      Keyboard.dismiss();
      promptIfActive();
    }
  }, [isFocused]);

  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <EmptyState
        icon="lock-closed"
        title="This is just for you"
        message="Your journal and prayer list are locked."
        action={{ title: "Unlock", onPress: unlock.run }}
      />
      {unlock.hasFailed && <Banner tone="error" message={ACTION_FAILED_MESSAGE} />}
    </Screen>
  );
}
