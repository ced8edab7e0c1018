import type { ReactElement } from "react";

import { pressSystemBack } from "dev/browser/pressSystemBack";
import { APP_SWITCHER, DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { SAMPLE_APPS } from "dev/fakes/sampleApps";
import { PanelButton, PanelSection, type SectionProps } from "dev/simulator/panel/PanelControls";
import { useObservableState } from "dev/simulator/useObservableState";

const DESTINATIONS = [
  { label: "Doorpost", platformToken: DOORPOST },
  ...SAMPLE_APPS,
  { label: "Launcher", platformToken: LAUNCHER },
  { label: "App switcher", platformToken: APP_SWITCHER },
];

export interface LauncherProps extends SectionProps {
  onOpenApp: () => void;
}

export function LauncherSection({
  phone: { appLifecycle },
  onOpenApp,
}: LauncherProps): ReactElement {
  const { foregroundApp } = useObservableState(appLifecycle.state);
  return (
    <PanelSection title="Open">
      {DESTINATIONS.map(({ label, platformToken }) => (
        <PanelButton
          key={label}
          title={label}
          isSelected={platformToken === foregroundApp}
          onPress={() => {
            appLifecycle.showApp(platformToken);
            onOpenApp();
          }}
        />
      ))}
      <PanelButton
        title="Press Back"
        onPress={() => {
          pressSystemBack(appLifecycle);
          onOpenApp();
        }}
      />
    </PanelSection>
  );
}
