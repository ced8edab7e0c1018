import type { ReactElement } from "react";

import { PanelSection, PanelText, type SectionProps } from "dev/simulator/panel/PanelControls";
import { useObservableState } from "dev/simulator/useObservableState";

export function SpeechSection({ phone: { speech } }: SectionProps): ReactElement | null {
  const { spokenText } = useObservableState(speech.state);
  if (spokenText === null) {
    return null;
  }
  return (
    <PanelSection title="Reading aloud">
      <PanelText>{spokenText}</PanelText>
    </PanelSection>
  );
}
