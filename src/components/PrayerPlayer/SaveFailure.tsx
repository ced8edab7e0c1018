import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { createStyles } from "src/components/PrayerPlayer/PrayerPlayer.styles";
import { scrollStyles } from "src/components/PrayerPlayer/SaveFailure.styles";
import { useStyles } from "src/hooks/useStyles";

interface Props {
  onRetry: () => void;
  onContinue: () => void;
}

export function SaveFailure({ onRetry, onContinue }: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      style={scrollStyles.scrollView}
      contentContainerStyle={[styles.footer, styles.compactFooter]}
    >
      <Banner
        tone="error"
        message="This prayer couldn’t be added to your timeline. Check that the phone has free space."
      />
      <Button title="Try again" onPress={onRetry} />
      <Button variant="quiet" title="Continue without saving" onPress={onContinue} />
    </ScrollView>
  );
}
