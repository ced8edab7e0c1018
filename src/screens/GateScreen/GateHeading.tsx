import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { useServices } from "src/hooks/useServices";
import type { OpenGate } from "src/redux/gate/gateSlice";
import { styles } from "src/screens/GateScreen/GateScreen.styles";
import { sceneColors } from "src/style/colors";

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
          align="center"
          style={styles.headingText}
        >
          {isPractice ? "A practice gate" : `Before you open ${app?.label || "this app"}`}
        </AppText>
      </View>
      {note && (
        <AppText variant="secondary" color="accent" align="center">
          {note}
        </AppText>
      )}
    </View>
  );
}
