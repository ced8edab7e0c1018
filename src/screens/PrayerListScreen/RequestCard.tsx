import { memo, type ReactElement } from "react";

import type { PrayerRequest } from "contracts/rows";
import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { PendingMarker } from "src/components/PendingMarker/PendingMarker";
import { formatRequestDates } from "src/domain/prayer/prayerTexts";
import { useAppSelector } from "src/hooks/store";
import { selectTimeZone, selectToday } from "src/redux/device/deviceSlice";

interface Props {
  request: PrayerRequest;
  onSelect: (requestId: string) => void;
}

export const RequestCard = memo(function RequestCard({ request, onSelect }: Props): ReactElement {
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);

  return (
    <Card onPress={() => onSelect(request.id)}>
      <AppText variant="sectionTitle">{request.name}</AppText>
      {request.note !== "" && <AppText numberOfLines={2}>{request.note}</AppText>}
      <AppText variant="secondary" color="textSecondary">
        {formatRequestDates(request, today, timeZone)}
      </AppText>
      <PendingMarker row={request} />
    </Card>
  );
});
