import type { ReactElement } from "react";
import { View } from "react-native";

import type { PrayerRequest } from "contracts/rows";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { createStyles } from "src/components/PrayerPlayer/PrayerPlayer.styles";
import { ACTION_FAILED_MESSAGE } from "src/domain/failureTexts";
import { useAppDispatch } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useStyles } from "src/hooks/useStyles";
import { unlockJournal } from "src/redux/journalLock/journalLockThunks";

interface Props {
  requests: PrayerRequest[];
  areHidden: boolean;
}

export function StepRequests({ requests, areHidden }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const unlock = useAsyncAction(() => dispatch(unlockJournal()));

  if (areHidden) {
    return (
      <>
        <Button
          variant="text"
          size="small"
          icon="lock-closed-outline"
          title="Unlock your prayer list"
          onPress={unlock.run}
        />
        {unlock.hasFailed && <Banner tone="error" message={ACTION_FAILED_MESSAGE} />}
      </>
    );
  }

  return (
    <View style={styles.requests}>
      {requests.map(({ id, name }) => (
        <View key={id} style={styles.request}>
          <AppText variant="bodyStrong" color="accent" align="center">
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}
