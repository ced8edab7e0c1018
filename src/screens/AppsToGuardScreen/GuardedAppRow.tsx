import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { GateTimingFields } from "src/components/GateTimingFields/GateTimingFields";
import { Toggle } from "src/components/Toggle/Toggle";
import { Touchable } from "src/components/Touchable/Touchable";
import { type GateTiming, isValidGateTiming } from "src/domain/gate/gateTiming";
import type { GuardedAppDraft } from "src/domain/guard/guardedAppDrafts";
import { useFontScale } from "src/hooks/useFontScale";
import { useServices } from "src/hooks/useServices";
import { useStyles } from "src/hooks/useStyles";
import { AppIcon } from "src/screens/AppsToGuardScreen/AppIcon";
import { createStyles } from "src/screens/AppsToGuardScreen/AppsToGuardScreen.styles";
import { useAppTheme } from "src/style/themes";
import { typography } from "src/style/typography";

/** The name shares its row with an icon and a switch. */
const MAX_NAME_FONT_SCALE = 1.6;

interface Props {
  draft: GuardedAppDraft;
  timing: GateTiming;
  iconUri: string | null | undefined;
  onChange: (draft: GuardedAppDraft) => void;
  onRemove: () => void;
}

function getSummary({ draft, timing }: Props): string {
  if (!isValidGateTiming(timing)) {
    return "Check the times below";
  }
  return draft.enabled
    ? `Wait ${timing.waitSeconds} s · open for ${timing.unlockWindowMin} min`
    : "Paused";
}

export function GuardedAppRow(props: Props): ReactElement {
  const { draft, timing, onChange } = props;
  const styles = useStyles(createStyles);
  const { colors } = useAppTheme();
  const { AppTokenLabel } = useServices().components;
  // The system draws this label at its own text size, and does not report a height.
  const tokenTitleHeight = typography.body.lineHeight * useFontScale();
  const [isOpen, setIsOpen] = useState(false);
  const isExpanded = isOpen || (draft.timing !== null && !isValidGateTiming(timing));

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.rowContent}
        >
          <AppIcon app={draft} iconUri={props.iconUri} />
          <View style={styles.rowTexts}>
            {draft.label === "" ? (
              <AppTokenLabel
                variant="title"
                platformToken={draft.platformToken}
                color={colors.text}
                style={{ height: tokenTitleHeight }}
              />
            ) : (
              <AppText maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>{draft.label}</AppText>
            )}
            <AppText
              variant="secondary"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
            >
              {getSummary(props)}
            </AppText>
          </View>
        </Touchable>
        <Toggle
          label={`Guard ${draft.label || "this app"}`}
          isOn={draft.enabled}
          onChange={(enabled) => onChange({ ...draft, enabled })}
        />
      </View>
      {isExpanded && (
        <View role="group" aria-label={`${draft.label || "App"} settings`} style={styles.details}>
          <GateTimingFields
            timing={timing}
            onChange={(nextTiming) => onChange({ ...draft, timing: nextTiming })}
          />
          <Button
            variant="danger"
            size="small"
            title="Remove app"
            onPress={props.onRemove}
            style={styles.removeButton}
          />
        </View>
      )}
    </View>
  );
}
