import type { ReactElement } from "react";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "contracts/timeZones";
import {
  PanelButton,
  PanelSection,
  PanelSwitch,
  PanelText,
  type SectionProps,
} from "dev/simulator/panel/PanelControls";
import { useObservableState } from "dev/simulator/useObservableState";
import { useSimulatedTime } from "dev/simulator/useSimulatedTime";

const SKIP_DURATIONS = {
  "+2 min": 2 * MINUTE_MS,
  "+11 min": 11 * MINUTE_MS,
  "+1 hour": HOUR_MS,
  "+1 day": DAY_MS,
};
const TIME_ZONES = {
  "New York": "America/New_York",
  London: "Europe/London",
  Auckland: "Pacific/Auckland",
};

export function TimeSection({ phone: { clock } }: SectionProps): ReactElement {
  const { timeZone, uses24HourClock } = useObservableState(clock.state);
  const { date, time } = useSimulatedTime(clock);

  return (
    <PanelSection title="Time">
      <PanelText>
        {date} {time} · {timeZone}
      </PanelText>
      {Object.entries(SKIP_DURATIONS).map(([title, durationMs]) => (
        <PanelButton key={title} title={title} onPress={() => clock.skipTime(durationMs)} />
      ))}
      <PanelButton title="Real time" onPress={() => clock.state.set({ offsetMs: 0 })} />
      {Object.entries(TIME_ZONES).map(([title, zone]) => (
        <PanelButton
          key={zone}
          title={title}
          isSelected={zone === timeZone}
          onPress={() => clock.state.set({ timeZone: zone })}
        />
      ))}
      <PanelSwitch
        label="24-hour clock"
        isOn={uses24HourClock}
        onChange={(isOn) => clock.state.set({ uses24HourClock: isOn })}
      />
    </PanelSection>
  );
}
