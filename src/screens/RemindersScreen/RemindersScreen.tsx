import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { Button } from "src/components/Button/Button";
import { EmptyState } from "src/components/EmptyState/EmptyState";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { RetryState } from "src/components/RetryState/RetryState";
import { Screen } from "src/components/Screen/Screen";
import { screenContentStyle } from "src/components/Screen/Screen.styles";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import type { RootScreenProps } from "src/navigation/routes";
import { selectRemindersByTime } from "src/redux/reminders/remindersSlice";
import { loadDeferredTables } from "src/redux/rows/loadRows";
import { rowSlices } from "src/redux/rows/rowSlices";
import { ReminderCard } from "src/screens/RemindersScreen/ReminderCard";
import { ReminderNotices } from "src/screens/RemindersScreen/ReminderNotices";

export function RemindersScreen({ navigation }: RootScreenProps<"Reminders">): ReactElement {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(rowSlices.reminders.selectLoadStatus);
  const reminders = useAppSelector(selectRemindersByTime);
  const header = <ScreenHeader title="Reminders" onBack={() => navigation.goBack()} />;

  if (loadStatus !== "loaded") {
    return (
      <Screen header={header}>
        {loadStatus === "loading" ? (
          <LoadingState message="Loading your reminders…" />
        ) : (
          <RetryState
            icon="alert-circle"
            title="Your reminders couldn’t load"
            message="Nothing has been changed."
            onRetry={() => void dispatch(loadDeferredTables())}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      layout="fill"
      header={header}
      footer={
        <Button
          title="Add a reminder"
          icon="add"
          onPress={() => navigation.navigate("ReminderEditor")}
        />
      }
    >
      <FlatList
        data={reminders}
        keyExtractor={({ id }) => id}
        contentContainerStyle={screenContentStyle}
        ListHeaderComponent={ReminderNotices}
        ListEmptyComponent={
          <EmptyState
            icon="notifications"
            title="A gentle knock at the door"
            message="Choose a time for the day’s verse or a few minutes of prayer."
          />
        }
        renderItem={({ item }) => (
          <ReminderCard
            reminder={item}
            onPress={() => navigation.navigate("ReminderEditor", { reminderId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
