import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { PrayerStep } from "contracts/content";
import { AppText } from "src/components/AppText/AppText";
import { type PlaybackStore, usePlaybackField } from "src/components/PrayerPlayer/playbackStore";
import { createStyles } from "src/components/PrayerPlayer/PrayerPlayer.styles";
import { formatCount } from "src/domain/formatting";
import { getStep } from "src/domain/prayer/prayerPlayback";
import { formatTimer } from "src/domain/prayer/prayerTexts";
import { useStyles } from "src/hooks/useStyles";

interface Props {
  steps: PrayerStep[];
  store: PlaybackStore;
  /** The buttons beside the timer. */
  children: ReactNode;
}

/** The only component that re-renders on a tick. */
export function StepTimer({ steps, store, children }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const stepIndex = usePlaybackField(store, "stepIndex");
  const elapsedSeconds = usePlaybackField(store, "stepElapsedSeconds");
  const { seconds } = getStep(steps, stepIndex);
  const remainingSeconds = seconds - elapsedSeconds;

  function getFilledFraction(index: number): number {
    if (index === stepIndex) {
      return elapsedSeconds / seconds;
    }
    return index < stepIndex ? 1 : 0;
  }

  return (
    <>
      <View aria-hidden style={styles.segments}>
        {steps.map((_step, index) => (
          <View key={index} style={styles.segment}>
            <View style={[styles.segmentFill, { width: `${getFilledFraction(index) * 100}%` }]} />
          </View>
        ))}
      </View>
      <View style={styles.controls}>
        <AppText
          role="timer"
          aria-label={`${formatCount(remainingSeconds, "second")} left in this step`}
          align="center"
          style={styles.timer}
        >
          {formatTimer(remainingSeconds)}
        </AppText>
        {children}
      </View>
    </>
  );
}
