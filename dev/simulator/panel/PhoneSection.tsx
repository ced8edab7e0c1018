import type { ReactElement } from "react";

import type { SimulatedPlatform } from "dev/fakes/fakeGateEnforcement";
import {
  PanelButton,
  PanelSection,
  PanelSwitch,
  type SectionProps,
} from "dev/simulator/panel/PanelControls";
import { useObservableState } from "dev/simulator/useObservableState";

export function PhoneSection({ phone }: SectionProps): ReactElement {
  const { platform } = useObservableState(phone.gateGuard.state);
  const { isOnline } = useObservableState(phone.networkStatus.state);
  const otherPhoneId = phone.phoneId === "1" ? "2" : "1";

  function switchPlatform(nextPlatform: SimulatedPlatform): void {
    phone.gateGuard.state.set({ platform: nextPlatform });
    location.reload();
  }

  return (
    <PanelSection title="Phone">
      <PanelButton
        title="Android"
        isSelected={platform === "android"}
        onPress={() => switchPlatform("android")}
      />
      <PanelButton
        title="iOS"
        isSelected={platform === "ios"}
        onPress={() => switchPlatform("ios")}
      />
      <PanelSwitch
        label="Airplane mode"
        isOn={!isOnline}
        onChange={(isOn) => phone.networkStatus.state.set({ isOnline: !isOn })}
      />
      <PanelButton title="Restart Doorpost" onPress={() => location.reload()} />
      <PanelButton title="Erase phone" onPress={() => void phone.resetPhone()} />
      <PanelButton
        title={`Open phone ${otherPhoneId}`}
        onPress={() => window.open(`?phone=${otherPhoneId}`)}
      />
    </PanelSection>
  );
}
