import type { ReactElement } from "react";

import { getLocalDate } from "contracts/timeZones";
import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { formatCount, formatDate, formatTime } from "src/domain/formatting";
import { getLocalTime } from "src/domain/localTime";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { selectHourFormat, selectTimeZone, selectToday } from "src/redux/device/deviceSlice";
import type { RootState } from "src/redux/rootReducer";
import {
  selectLastSyncedAt,
  selectPendingRowCount,
  selectSyncStatus,
} from "src/redux/sync/syncSlice";
import { syncNow } from "src/redux/sync/syncThunks";

function selectLastSyncText(state: RootState): string {
  const lastSyncedAt = selectLastSyncedAt(state);
  if (lastSyncedAt === null) {
    return "Not yet";
  }
  const timeZone = selectTimeZone(state);
  const date = getLocalDate(lastSyncedAt, timeZone);
  return date === selectToday(state)
    ? `Today, ${formatTime(getLocalTime(lastSyncedAt, timeZone), selectHourFormat(state))}`
    : formatDate(date, "MMM D, YYYY");
}

export function SyncSection(): ReactElement {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const lastSyncText = useAppSelector(selectLastSyncText);
  const pendingRowCount = useAppSelector(selectPendingRowCount);

  return (
    <>
      <ListSection title="Sync">
        <ListRow icon="cloud-done-outline" title="Last synced" value={lastSyncText} />
        <ListRow
          icon="cloud-upload-outline"
          title="Waiting to sync"
          value={formatCount(pendingRowCount, "change")}
        />
      </ListSection>
      {status === "failed" && (
        <Banner
          icon="alert-circle"
          message="The last sync didn’t finish. Your changes are safe on this phone, and Doorpost will keep trying."
        />
      )}
      {status === "offline" ? (
        <Banner
          icon="cloud-offline"
          message="You’re offline. Your changes are safe on this phone and will sync when you reconnect."
        />
      ) : (
        <Button
          icon="sync"
          title="Sync now"
          isLoading={status === "syncing"}
          onPress={() => void dispatch(syncNow())}
        />
      )}
    </>
  );
}
