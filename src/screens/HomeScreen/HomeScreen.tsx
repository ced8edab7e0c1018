import type { ReactElement } from "react";

import { Screen } from "src/components/Screen/Screen";
import { DailyVerse } from "src/screens/HomeScreen/DailyVerse";
import { GateStatsCard } from "src/screens/HomeScreen/GateStatsCard";
import { GuardNotice } from "src/screens/HomeScreen/GuardNotice";
import { HomeHeader } from "src/screens/HomeScreen/HomeHeader";
import { LatestSavedThought } from "src/screens/HomeScreen/LatestSavedThought";
import { PrayNow } from "src/screens/HomeScreen/PrayNow";
import { StorageNotices } from "src/screens/HomeScreen/StorageNotices";

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <HomeHeader />
      <GuardNotice />
      <StorageNotices />
      <DailyVerse />
      <GateStatsCard />
      <PrayNow />
      <LatestSavedThought />
    </Screen>
  );
}
