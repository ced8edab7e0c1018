import { type ReactElement, useMemo, useState } from "react";
import { FlatList } from "react-native";

import { Button } from "src/components/Button/Button";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import type { IconName } from "src/components/Icon/Icon";
import { JournalLockBoundary } from "src/components/JournalLockBoundary/JournalLockBoundary";
import type { Option } from "src/components/Option";
import { Screen } from "src/components/Screen/Screen";
import { screenContentStyle } from "src/components/Screen/Screen.styles";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { SegmentedControl } from "src/components/SegmentedControl/SegmentedControl";
import { listRequests, type RequestStatus } from "src/domain/prayer/prayerRequests";
import { useAppSelector } from "src/hooks/store";
import type { RootScreenProps } from "src/navigation/routes";
import { rowSlices } from "src/redux/rows/rowSlices";
import { RequestCard } from "src/screens/PrayerListScreen/RequestCard";
import { RequestSheet } from "src/screens/PrayerListScreen/RequestSheet";

const STATUS_OPTIONS: Option<RequestStatus>[] = [
  { value: "active", label: "Praying" },
  { value: "answered", label: "Answered" },
  { value: "archived", label: "Archived" },
];

const EMPTY_STATES: Record<RequestStatus, { icon: IconName; title: string; message: string }> = {
  active: {
    icon: "heart",
    title: "Who is on your heart?",
    message: "Add people and needs, and Intercession sessions will bring them to you by name.",
  },
  answered: {
    icon: "sunny",
    title: "A place for answers",
    message: "When you mark a prayer answered, it is kept here and in your journal.",
  },
  archived: {
    icon: "archive",
    title: "Nothing archived",
    message: "Archive a prayer to set it down for a while without deleting it.",
  },
};

export function PrayerListScreen({ navigation }: RootScreenProps<"PrayerList">): ReactElement {
  const [status, setStatus] = useState<RequestStatus>("active");
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const allRequests = useAppSelector(rowSlices.prayerRequests.selectAll);
  const requests = useMemo(() => listRequests(allRequests, status), [allRequests, status]);
  const selectedRequest = allRequests.find(({ id }) => id === selectedId);

  function addRequest(): void {
    setStatus("active");
    navigation.navigate("PrayerRequestEditor", {});
  }

  return (
    <JournalLockBoundary onBack={() => navigation.goBack()}>
      <Screen
        layout="fill"
        header={
          <>
            <ScreenHeader title="Prayer list" onBack={() => navigation.goBack()} />
            {allRequests.length > 0 && (
              <SegmentedControl
                label="Show"
                options={STATUS_OPTIONS}
                value={status}
                onChange={setStatus}
              />
            )}
          </>
        }
        footer={<Button icon="add" title="Add a person or need" onPress={addRequest} />}
      >
        <FlatList
          key={status}
          data={requests}
          renderItem={({ item }) => <RequestCard request={item} onSelect={setSelectedId} />}
          ListEmptyComponent={
            <EmptyState {...EMPTY_STATES[allRequests.length > 0 ? status : "active"]} />
          }
          contentContainerStyle={screenContentStyle}
        />
      </Screen>
      {selectedRequest && (
        <RequestSheet request={selectedRequest} onClose={() => setSelectedId(null)} />
      )}
    </JournalLockBoundary>
  );
}
