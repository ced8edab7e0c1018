import type { ReactElement } from "react";
import { View } from "react-native";

import type { PrayerStep } from "contracts/content";
import { IconButton } from "src/components/IconButton/IconButton";
import type { PlaybackStore } from "src/components/PrayerPlayer/playbackStore";
import { createStyles } from "src/components/PrayerPlayer/PrayerPlayer.styles";
import { StepTimer } from "src/components/PrayerPlayer/StepTimer";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import { useStyles } from "src/hooks/useStyles";

interface Props {
  steps: PrayerStep[];
  store: PlaybackStore;
  isPaused: boolean;
  onTogglePause: () => void;
}

export function PlayerControls({ steps, store, isPaused, onTogglePause }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactHeight();

  return (
    <View style={[styles.footer, isCompact && styles.compactFooter]}>
      <StepTimer steps={steps} store={store}>
        <IconButton
          variant="filled"
          icon={isPaused ? "play" : "pause"}
          label={isPaused ? "Resume" : "Pause"}
          onPress={onTogglePause}
          style={isCompact ? styles.compactPauseButton : styles.pauseButton}
        />
        <View style={styles.skip}>
          <IconButton
            icon="play-skip-forward"
            label="Skip step"
            onPress={() => store.dispatch({ type: "stepSkipped" })}
          />
        </View>
      </StepTimer>
    </View>
  );
}
