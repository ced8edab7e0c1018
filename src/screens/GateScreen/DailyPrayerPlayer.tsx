import type { ReactElement } from "react";

import { PrayerPlayer } from "src/components/PrayerPlayer/PrayerPlayer";
import { useAppSelector } from "src/hooks/store";
import { selectDailyShortSession } from "src/redux/prayer/prayerSelectors";

export function DailyPrayerPlayer({ onEnd }: { onEnd: () => void }): ReactElement {
  return <PrayerPlayer session={useAppSelector(selectDailyShortSession)} onFinish={onEnd} />;
}
