import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import type { PrayerRequest } from "contracts/rows";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { ConfirmSheet } from "src/components/ConfirmSheet/ConfirmSheet";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import { Sheet } from "src/components/Sheet/Sheet";
import { getPrayedSince } from "src/domain/prayer/prayerRequests";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { selectTimeZone, selectToday } from "src/redux/device/deviceSlice";
import { deleteRows, patchRows } from "src/redux/rows/writeRows";
import type { AppThunk } from "src/redux/storeTypes";

interface Props {
  request: PrayerRequest;
  onClose: () => void;
}

export function RequestSheet({ request, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const updateRequest = useAsyncAction(async (thunk: AppThunk) => {
    await dispatch(thunk);
    onClose();
  });
  const isActive = request.status === "active";
  const errorBanner = updateRequest.hasFailed && (
    <Banner tone="error" message="That change couldn’t be saved. Please try again." />
  );

  function openAnsweredEntry(): void {
    onClose();
    navigation.navigate("JournalEditor", {
      answeredRequestId: request.id,
      prefill: {
        kind: "answered_prayer",
        title: request.name,
        prayedSince: getPrayedSince(request, today, timeZone),
      },
    });
  }

  function openEditor(): void {
    onClose();
    navigation.navigate("PrayerRequestEditor", { requestId: request.id });
  }

  function toggleActiveStatus(): void {
    const status = isActive ? "archived" : "active";
    updateRequest.run(patchRows("prayerRequests", [request.id], { status }));
  }

  if (isConfirmingDelete) {
    return (
      <ConfirmSheet
        title="Delete from your prayer list?"
        message={`“${request.name}” will be removed. Your journal entries stay as they are.`}
        choices={[
          {
            title: "Delete",
            variant: "danger",
            isLoading: updateRequest.isRunning,
            onPress: () => updateRequest.run(deleteRows("prayerRequests", [request.id])),
          },
        ]}
        onCancel={() => setIsConfirmingDelete(false)}
      >
        {errorBanner}
      </ConfirmSheet>
    );
  }

  return (
    <Sheet title={request.name} onDismiss={onClose}>
      {request.note !== "" && <AppText color="textSecondary">{request.note}</AppText>}
      {errorBanner}
      <ListSection>
        {request.status !== "answered" && (
          <ListRow
            variant="action"
            icon="sunny-outline"
            title="Mark answered"
            onPress={openAnsweredEntry}
          />
        )}
        <ListRow variant="action" icon="create-outline" title="Edit" onPress={openEditor} />
        <ListRow
          variant="action"
          icon={isActive ? "archive-outline" : "heart-outline"}
          title={isActive ? "Archive" : "Pray for this again"}
          onPress={toggleActiveStatus}
        />
        <ListRow
          variant="danger"
          icon="trash-outline"
          title="Delete"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ListSection>
    </Sheet>
  );
}
