import type { ReactElement } from "react";

import {
  PanelButton,
  PanelSection,
  PanelSwitch,
  type SectionProps,
} from "dev/simulator/panel/PanelControls";
import { useObservableState } from "dev/simulator/useObservableState";

const TEXT_SCALES = [1, 1.3, 2];

export function DisplaySection({ phone: { display } }: SectionProps): ReactElement {
  const { size, textScale } = useObservableState(display);

  return (
    <PanelSection title="Display">
      {TEXT_SCALES.map((scale) => (
        <PanelButton
          key={scale}
          title={`Text ${scale * 100}%`}
          isSelected={scale === textScale}
          onPress={() => display.set({ textScale: scale })}
        />
      ))}
      <PanelSwitch
        label="Small phone"
        isOn={size === "small"}
        onChange={(isOn) => display.set({ size: isOn ? "small" : "standard" })}
      />
    </PanelSection>
  );
}
