import { type ReactElement, useState } from "react";

import { Banner } from "src/components/Banner/Banner";
import { GateTimingFields } from "src/components/GateTimingFields/GateTimingFields";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { Toggle } from "src/components/Toggle/Toggle";
import { SAVE_FAILED_MESSAGE } from "src/domain/failureTexts";
import { MAX_WAIT_SECONDS, WAIT_INCREMENT_SECONDS } from "src/domain/gate/gatePolicy";
import { type GateTiming, isValidGateTiming } from "src/domain/gate/gateTiming";
import { useAppSelector } from "src/hooks/store";
import type { RootScreenProps } from "src/navigation/routes";
import { selectIsJournalLockEnabled } from "src/redux/journalLock/journalLockSlice";
import { selectSettings } from "src/redux/settings/settingsSlice";
import { QuietHoursSection } from "src/screens/GateOptionsScreen/QuietHoursSection";
import { useSettingsAutosave } from "src/screens/GateOptionsScreen/useSettingsAutosave";

export function GateOptionsScreen({ navigation }: RootScreenProps<"GateOptions">): ReactElement {
  const settings = useAppSelector(selectSettings);
  const isJournalLockEnabled = useAppSelector(selectIsJournalLockEnabled);
  const [defaultTiming, setDefaultTiming] = useState(settings.defaultGateTiming);
  const { saveChanges, retrySave, hasFailed } = useSettingsAutosave();

  function changeDefaultTiming(timing: GateTiming): void {
    setDefaultTiming(timing);
    if (isValidGateTiming(timing)) {
      saveChanges({ defaultGateTiming: timing });
    }
  }

  const options = [
    {
      title: "Prayer first",
      subtitle: "The day’s first gate begins with today’s verse and a 2-minute prayer.",
      isOn: settings.isDailyPrayerRequired,
      onChange: (isOn: boolean) => saveChanges({ isDailyPrayerRequired: isOn }),
    },
    {
      title: "Pray for someone",
      subtitle: isJournalLockEnabled
        ? "Your prayer list stays hidden at the gate while your journal is locked."
        : "Now and then, the gate brings a name from your prayer list.",
      isOn: settings.showsPrayerRequestsAtGate,
      onChange: (isOn: boolean) => saveChanges({ showsPrayerRequestsAtGate: isOn }),
    },
    {
      title: "Increasing wait",
      subtitle: `Each Continue in the past hour adds ${WAIT_INCREMENT_SECONDS} seconds for that app, up to ${MAX_WAIT_SECONDS}.`,
      isOn: settings.waitIncrementSeconds > 0,
      onChange: (isOn: boolean) =>
        saveChanges({ waitIncrementSeconds: isOn ? WAIT_INCREMENT_SECONDS : 0 }),
    },
  ];

  return (
    <Screen
      header={<ScreenHeader title="Gate options" onBack={() => navigation.goBack()} />}
      footer={
        hasFailed && (
          <Banner
            tone="error"
            message={SAVE_FAILED_MESSAGE}
            action={{ title: "Retry", onPress: retrySave }}
          />
        )
      }
    >
      <ListSection>
        {options.map(({ title, subtitle, isOn, onChange }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            control={<Toggle label={title} isOn={isOn} onChange={onChange} />}
          />
        ))}
      </ListSection>
      <QuietHoursSection />
      <ListSection title="For apps you add later">
        <GateTimingFields timing={defaultTiming} onChange={changeDefaultTiming} />
      </ListSection>
    </Screen>
  );
}
