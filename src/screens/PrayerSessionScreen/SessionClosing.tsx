import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";

import type { PrayerFocus } from "contracts/content";
import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { FadeIn } from "src/components/FadeIn/FadeIn";
import type { PrayerResult } from "src/components/PrayerPlayer/PrayerPlayer";
import { PrayerScene } from "src/components/PrayerPlayer/PrayerScene";
import { formatCount } from "src/domain/formatting";
import { styles } from "src/screens/PrayerSessionScreen/PrayerSessionScreen.styles";

const QUESTION = "Add a prayer note?";

interface Props {
  focus: PrayerFocus;
  result: PrayerResult;
  onAddNote: () => void;
  onClose: () => void;
}

export function SessionClosing({ focus, result, onAddNote, onClose }: Props): ReactElement {
  const minutes = Math.floor(result.completedSeconds / 60);

  useEffect(() => AccessibilityInfo.announceForAccessibility(QUESTION), []);

  return (
    <PrayerScene focus={focus}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <FadeIn style={styles.texts}>
          <AppText variant="caption" color="accent" align="center">
            {`${minutes === 0 ? "A moment" : formatCount(minutes, "minute")} in prayer`}
          </AppText>
          <AppText role="heading" variant="display" align="center">
            {QUESTION}
          </AppText>
          <AppText color="textSecondary" align="center">
            Keep a word or thought from this time.
          </AppText>
        </FadeIn>
      </ScrollView>
      <View style={styles.buttons}>
        <Button title="Add a note" onPress={onAddNote} />
        <Button variant="quiet" title="Not now" onPress={onClose} />
      </View>
    </PrayerScene>
  );
}
