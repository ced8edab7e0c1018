import type { ReactElement } from "react";
import { View } from "react-native";

import type { FakePhone } from "dev/fakes/createFakePhone";
import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { getSampleApp, SAMPLE_APPS } from "dev/fakes/sampleApps";
import { createStyles } from "dev/simulator/Simulator.styles";
import { useObservableState } from "dev/simulator/useObservableState";
import { useSimulatedTime } from "dev/simulator/useSimulatedTime";
import { AppInitial } from "src/components/AppInitial/AppInitial";
import { AppText } from "src/components/AppText/AppText";
import { Button } from "src/components/Button/Button";
import { Touchable } from "src/components/Touchable/Touchable";
import { useStyles } from "src/hooks/useStyles";

interface Props {
  phone: FakePhone;
  foregroundApp: string;
}

function Launcher({ phone }: Pick<Props, "phone">): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="navigation" aria-label="Launcher" style={styles.launcherGrid}>
      {[{ label: "Doorpost", platformToken: DOORPOST }, ...SAMPLE_APPS].map((app) => (
        <Touchable
          accessibilityRole="button"
          key={app.label}
          onPress={() => phone.appLifecycle.showApp(app.platformToken)}
          style={styles.launcherApp}
        >
          <AppInitial app={app} style={styles.launcherIcon} />
          <AppText variant="secondary">{app.label}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

function SampleApp({
  phone: { appLifecycle, clock, gateGuard },
  foregroundApp,
}: Props): ReactElement {
  // The shield depends on the guard's state and on the time.
  const labels = useObservableState(gateGuard.state).configuration?.labels;
  useSimulatedTime(clock);
  const shieldText = gateGuard.getShieldedApp() && gateGuard.getShieldText();

  return shieldText && labels ? (
    <>
      <AppText role="heading" variant="caption" color="accent" align="center">
        {shieldText.reference}
      </AppText>
      <AppText align="center">{shieldText.verseText}</AppText>
      <AppText color="textSecondary" align="center">
        {shieldText.prayer}
      </AppText>
      <Button title={labels.putDownButton} onPress={gateGuard.pressShieldPutDown} />
      <Button
        variant="text"
        title={labels.openGateButton}
        onPress={gateGuard.pressShieldOpenGate}
      />
    </>
  ) : (
    <>
      <AppText role="heading" variant="screenTitle" align="center">
        {getSampleApp(foregroundApp).label} is open
      </AppText>
      <Button
        variant="outlined"
        title="Go to the launcher"
        onPress={() => appLifecycle.showApp(LAUNCHER)}
      />
    </>
  );
}

/** Covers Doorpost with the launcher, a sample app or the iOS shield. */
export function OtherApp(props: Props): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.otherApp}>
      {props.foregroundApp === LAUNCHER ? (
        <Launcher phone={props.phone} />
      ) : (
        <SampleApp {...props} />
      )}
    </View>
  );
}
