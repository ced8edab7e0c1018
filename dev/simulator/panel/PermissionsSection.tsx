import type { ReactElement } from "react";

import { LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { PLATFORM_PERMISSIONS } from "dev/fakes/fakeGateEnforcement";
import { PERMISSION_NAMES } from "dev/fakes/fakeGateGuard";
import { PanelSection, PanelSwitch, type SectionProps } from "dev/simulator/panel/PanelControls";
import { useObservableState } from "dev/simulator/useObservableState";

export function PermissionsSection({ phone }: SectionProps): ReactElement {
  const { appLifecycle, clock, gateGuard, notificationPermission, ownerPrivacy } = phone;
  const { platform, permissions, isStopped, lastInterruptedAt } = useObservableState(
    gateGuard.state,
  );
  const { permission: notificationState } = useObservableState(notificationPermission.state);
  const { hasPasscode } = useObservableState(ownerPrivacy.state);

  /** On a phone these change while Doorpost is in the background, and it reads them on return. */
  function changeInBackground(change: () => void): void {
    const { foregroundApp } = appLifecycle.state.get();
    appLifecycle.showApp(LAUNCHER);
    change();
    appLifecycle.showApp(foregroundApp);
  }

  const switches = [
    ...PLATFORM_PERMISSIONS[platform].map((permission) => ({
      label: PERMISSION_NAMES[permission],
      isOn: permissions[permission] === "granted",
      change: (isOn: boolean) =>
        gateGuard.state.set({
          permissions: { ...permissions, [permission]: isOn ? "granted" : "denied" },
        }),
    })),
    {
      label: "Notifications",
      isOn: notificationState === "granted",
      change: (isOn: boolean) =>
        notificationPermission.state.set({ permission: isOn ? "granted" : "denied" }),
    },
    {
      label: "Passcode",
      isOn: hasPasscode,
      change: (isOn: boolean) => ownerPrivacy.state.set({ hasPasscode: isOn }),
    },
    {
      label: "The system blocks the gate",
      isOn: isStopped,
      change: (isOn: boolean) => gateGuard.state.set({ isStopped: isOn }),
    },
    {
      label: "Battery saver paused it",
      isOn: lastInterruptedAt !== null,
      change: (isOn: boolean) =>
        gateGuard.state.set({ lastInterruptedAt: isOn ? clock.now() : null }),
    },
  ];

  return (
    <PanelSection title="Permissions">
      {switches.map(({ label, isOn, change }) => (
        <PanelSwitch
          key={label}
          label={label}
          isOn={isOn}
          onChange={(isNowOn) => changeInBackground(() => change(isNowOn))}
        />
      ))}
    </PanelSection>
  );
}
