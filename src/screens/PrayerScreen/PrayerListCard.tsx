import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { formatCount } from "src/domain/formatting";
import { useAppSelector } from "src/hooks/store";
import { selectIsJournalLocked } from "src/redux/journalLock/journalLockSlice";
import { selectRequestQueue } from "src/redux/prayer/prayerSelectors";

export function PrayerListCard(): ReactElement {
  const navigation = useNavigation();
  const isLocked = useAppSelector(selectIsJournalLocked);
  const requestCount = useAppSelector((state) => selectRequestQueue(state).length);

  return (
    <ListSection>
      <ListRow
        icon={isLocked ? "lock-closed-outline" : "heart-outline"}
        title="Prayer list"
        subtitle={
          isLocked || requestCount === 0
            ? "The people and needs you carry"
            : formatCount(requestCount, "person or need", "people and needs")
        }
        onPress={() => navigation.navigate("PrayerList")}
      />
    </ListSection>
  );
}
