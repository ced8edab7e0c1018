import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { useServices } from "src/hooks/useServices";
import type { OpenGate } from "src/redux/gate/gateSlice";
import { styles } from "src/screens/GateScreen/GateScreen.styles";
import { sceneColors } from "src/style/colors";

/** The heading does not scroll, so larger text would take the verse's space. */
const MAX_FONT_SCALE = 1.4;

interface Props {
  gate: OpenGate;
  /** Says why this gate differs from the usual one. */
  note: string | undefined;
}

export function GateHeading({ gate: { app, isPractice }, note }: Props): ReactElement {
  const { AppTokenLabel } = useServices().components;

  return (
    <View>
      <View style={styles.heading}>
        {app?.label === "" && (
          <AppTokenLabel
            variant="icon"
            platformToken={app.platformToken}
            color={sceneColors.text}
            style={styles.appIcon}
          />
        )}
        <AppText
          role="heading"
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          align="center"
          style={styles.headingText}
        >
          {isPractice ? "A practice gate" : `Before you open ${app?.label || "this app"}`}
        </AppText>
      </View>
      {note && (
        <AppText
          variant="secondary"
          color="accent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          align="center"
        >
          {note}
        </AppText>
      )}
    </View>
  );
}
