import { type ReactElement, useEffect } from "react";
import { ScrollView, View } from "react-native";

import type { PrayerStep } from "contracts/content";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { FadeIn } from "src/components/FadeIn/FadeIn";
import { createStyles } from "src/components/PrayerPlayer/PrayerPlayer.styles";
import { StepRequests } from "src/components/PrayerPlayer/StepRequests";
import { useStepRequests } from "src/components/PrayerPlayer/useStepRequests";
import { useStepSpeech } from "src/components/PrayerPlayer/useStepSpeech";
import { getSpokenText } from "src/domain/prayer/prayerPlayback";
import { useAppSelector } from "src/hooks/store";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import { useServices } from "src/hooks/useServices";
import { useStyles } from "src/hooks/useStyles";
import { selectTranslation } from "src/redux/settings/settingsSlice";
import type { TextVariant } from "src/style/typography";

const FADE_DURATION_MS = 600;
const SHORT_STEP_MAX_LENGTH = 130;
const MEDIUM_STEP_MAX_LENGTH = 210;

/** The more characters a step has, the smaller its type, so that it rarely has to scroll. */
function getTextVariants(characterCount: number): { regular: TextVariant; compact: TextVariant } {
  if (characterCount <= SHORT_STEP_MAX_LENGTH) {
    return { regular: "display", compact: "verse" };
  }
  return {
    regular: "verse",
    compact: characterCount <= MEDIUM_STEP_MAX_LENGTH ? "sectionTitle" : "body",
  };
}

interface Props {
  step: PrayerStep;
  caption: string;
  isRunning: boolean;
}

/** Mount one per step: it plays the step's haptic and selects its prayer requests at mount. */
export function PlayerStep({ step, caption, isRunning }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const translation = useAppSelector(selectTranslation);
  const { requests, areHidden } = useStepRequests(step.requestCount ?? 0, isRunning);
  const requestNames = areHidden ? [] : requests.map(({ name }) => name);
  const spokenText = getSpokenText(step, translation, requestNames);
  const { hasSpeechFailed } = useStepSpeech(spokenText, isRunning);
  const textVariants = getTextVariants(spokenText.length);
  const textVariant = useIsCompactHeight() ? textVariants.compact : textVariants.regular;

  useEffect(() => haptics.playTap(), [haptics]);

  return (
    <ScrollView persistentScrollbar contentContainerStyle={styles.stepScrollContent}>
      <FadeIn durationMs={FADE_DURATION_MS} style={styles.step}>
        {hasSpeechFailed && (
          <Banner
            tone="error"
            message="This phone couldn’t read aloud. Check its text-to-speech settings."
          />
        )}
        <AppText variant="caption" color="accent" align="center">
          {caption}
        </AppText>
        <AppText variant={textVariant} align="center">
          {step.text}
        </AppText>
        {requests.length > 0 && <StepRequests requests={requests} areHidden={areHidden} />}
        {step.scripture && (
          <View style={styles.scripture}>
            <AppText variant="prayer" align="center">
              {step.scripture.text[translation]}
            </AppText>
            <AppText variant="caption" color="accent" align="center">
              {`${step.scripture.reference} · ${translation}`}
            </AppText>
          </View>
        )}
      </FadeIn>
    </ScrollView>
  );
}
