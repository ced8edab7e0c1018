import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { AppText } from "src/components/AppText/AppText";
import { ArchLandscape } from "src/components/ArchLandscape/ArchLandscape";
import { Banner } from "src/components/Banner/Banner";
import { Button, type ButtonAction } from "src/components/Button/Button";
import { FadeIn } from "src/components/FadeIn/FadeIn";
import type { IconName } from "src/components/Icon/Icon";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { ACTION_FAILED_MESSAGE } from "src/domain/failureTexts";
import type { TimeOfDay } from "src/domain/localTime";
import { useBackHandler } from "src/hooks/useBackHandler";
import { useIsCompactHeight } from "src/hooks/useIsCompactHeight";
import { useStyles } from "src/hooks/useStyles";
import { createStyles } from "src/screens/OnboardingScreen/OnboardingScreen.styles";

const PAGE_COUNT = 3;

export interface PageProps {
  pageIndex: number;
  hasError: boolean;
  /** Undefined on the first page. */
  onBack: (() => void) | undefined;
  onSkip: () => void;
}

interface Props extends PageProps {
  timeOfDay: TimeOfDay;
  icon?: IconName;
  title: string;
  message: string;
  /** On a short screen it replaces the illustration, so that it is visible above the action. */
  privacyNote?: string;
  action: ButtonAction;
  /** Adds "Not now" below the action. */
  onDecline?: () => void;
}

export function OnboardingPage(props: Props): ReactElement {
  const { pageIndex, privacyNote, onBack, onDecline } = props;
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactHeight();
  const heightFraction = (onDecline ? 0.18 : 0.28) - (isCompact ? 0.05 : 0);
  const illustrationWidth = Math.round(useSafeAreaFrame().height * heightFraction);

  useBackHandler(onBack);

  return (
    <Screen
      header={
        <ScreenHeader
          onBack={onBack}
          actions={
            <Button
              variant="quiet"
              size="small"
              title="Skip"
              onPress={props.onSkip}
              style={styles.skip}
            />
          }
        />
      }
      footer={
        <>
          {props.hasError && <Banner tone="error" message={ACTION_FAILED_MESSAGE} />}
          <View
            accessible
            role="img"
            aria-label={`Page ${pageIndex + 1} of ${PAGE_COUNT}`}
            style={styles.dots}
          >
            {Array.from({ length: PAGE_COUNT }, (_, index) => (
              <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
            ))}
          </View>
          <Button {...props.action} />
          {/* A constant height keeps a double tap on the action off the next page's "Not now". */}
          <View style={styles.declineSlot}>
            {onDecline && (
              <Button variant="quiet" size="small" title="Not now" onPress={onDecline} />
            )}
          </View>
        </>
      }
    >
      <FadeIn key={props.title} durationMs={300} style={styles.page}>
        {!(isCompact && privacyNote) && (
          <ArchLandscape timeOfDay={props.timeOfDay} icon={props.icon} width={illustrationWidth} />
        )}
        <AppText
          role="heading"
          variant={isCompact ? "compactTitle" : "screenTitle"}
          align="center"
          style={styles.title}
        >
          {props.title}
        </AppText>
        <AppText variant={isCompact ? "secondary" : "body"} color="textSecondary" align="center">
          {props.message}
        </AppText>
      </FadeIn>
      {privacyNote && <Banner icon="lock-closed" message={privacyNote} />}
    </Screen>
  );
}
