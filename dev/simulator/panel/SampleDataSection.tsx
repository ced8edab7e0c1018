import { type ReactElement, useState } from "react";

import { generateSampleData, type SampleSize } from "dev/sampleData/generateSampleData";
import { storeSampleData } from "dev/sampleData/storeSampleData";
import {
  PanelButton,
  PanelSection,
  PanelText,
  type SectionProps,
} from "dev/simulator/panel/PanelControls";

export function SampleDataSection({ phone }: SectionProps): ReactElement {
  const [isLoading, setIsLoading] = useState(false);

  async function loadSampleData(size: SampleSize): Promise<void> {
    setIsLoading(true);
    const sampleData = generateSampleData({
      size,
      now: phone.clock.now(),
      timeZone: phone.clock.getTimeZone(),
      installationId: await phone.identifiers.getInstallationId(),
    });
    await storeSampleData(phone, sampleData);
    location.reload();
  }

  return (
    <PanelSection title="Sample data">
      {isLoading ? (
        <PanelText>Loading…</PanelText>
      ) : (
        <>
          <PanelButton title="Load a few weeks" onPress={() => void loadSampleData("threeWeeks")} />
          <PanelButton title="Load ten years" onPress={() => void loadSampleData("tenYears")} />
        </>
      )}
    </PanelSection>
  );
}
