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
  function runInBackground(action: () => void): void {
    const { foregroundApp } = appLifecycle.state.get();
    appLifecycle.showApp(LAUNCHER);
    action();
    appLifecycle.showApp(foregroundApp);
  }

  const switches = [
    ...PLATFORM_PERMISSIONS[platform].map((permission) => ({
      label: PERMISSION_NAMES[permission],
      isOn: permissions[permission] === "granted",
      setValue: (isOn: boolean) =>
        gateGuard.state.set({
          permissions: { ...permissions, [permission]: isOn ? "granted" : "denied" },
        }),
    })),
    {
      label: "Notifications",
      isOn: notificationState === "granted",
      setValue: (isOn: boolean) =>
        notificationPermission.state.set({ permission: isOn ? "granted" : "denied" }),
    },
    {
      label: "Passcode",
      isOn: hasPasscode,
      setValue: (isOn: boolean) => ownerPrivacy.state.set({ hasPasscode: isOn }),
    },
    {
      label: "The system blocks the gate",
      isOn: isStopped,
      setValue: (isOn: boolean) => gateGuard.state.set({ isStopped: isOn }),
    },
    {
      label: "Battery saver paused it",
      isOn: lastInterruptedAt !== null,
      setValue: (isOn: boolean) =>
        gateGuard.state.set({ lastInterruptedAt: isOn ? clock.now() : null }),
    },
  ];

  return (
    <PanelSection title="Permissions">
      {switches.map(({ label, isOn, setValue }) => (
        <PanelSwitch
          key={label}
          label={label}
          isOn={isOn}
          onChange={(isNowOn) => runInBackground(() => setValue(isNowOn))}
        />
      ))}
    </PanelSection>
  );
}
