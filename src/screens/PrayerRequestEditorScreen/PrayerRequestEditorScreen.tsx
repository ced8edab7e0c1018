import { type ReactElement, useState } from "react";

import { Banner } from "src/components/Banner/Banner";
import { Button } from "src/components/Button/Button";
import { DiscardChangesGuard } from "src/components/DiscardChangesGuard/DiscardChangesGuard";
import { JournalLockBoundary } from "src/components/JournalLockBoundary/JournalLockBoundary";
import { Screen } from "src/components/Screen/Screen";
import { ScreenHeader } from "src/components/ScreenHeader/ScreenHeader";
import { TextField } from "src/components/TextField/TextField";
import { type RequestDraft, validateRequestDraft } from "src/domain/prayer/prayerRequestValidation";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { useAsyncAction } from "src/hooks/useAsyncAction";
import { useLeaveAfterSave } from "src/hooks/useLeaveAfterSave";
import { useServices } from "src/hooks/useServices";
import type { RootScreenProps } from "src/navigation/routes";
import { savePrayerRequest } from "src/redux/prayer/prayerThunks";
import { rowSlices } from "src/redux/rows/rowSlices";

export function PrayerRequestEditorScreen({
  navigation,
  route,
}: RootScreenProps<"PrayerRequestEditor">): ReactElement {
  const dispatch = useAppDispatch();
  const { identifiers } = useServices();
  const isNew = route.params.requestId === undefined;
  const [requestId] = useState(() => route.params.requestId ?? identifiers.createUuid());
  const request = useAppSelector((state) => rowSlices.prayerRequests.selectById(state, requestId));
  const [initialDraft] = useState<RequestDraft>(request ?? { name: "", note: "" });
  const [name, setName] = useState(initialDraft.name);
  const [note, setNote] = useState(initialDraft.note);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { isSaved, markSaved } = useLeaveAfterSave();
  const errors = validateRequestDraft({ name, note });
  const hasChanges = name !== initialDraft.name || note !== initialDraft.note;

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (errors.name === undefined && errors.note === undefined) {
      await dispatch(savePrayerRequest(requestId, { name, note }));
      markSaved();
    }
  });

  return (
    <>
      <JournalLockBoundary onBack={() => navigation.goBack()}>
        <Screen
          header={
            <ScreenHeader
              onBack={() => navigation.goBack()}
              title={isNew ? "New prayer" : "Edit prayer"}
            />
          }
          footer={
            <>
              {save.hasFailed && (
                <Banner tone="error" message="This couldn’t be saved. Please try again." />
              )}
              <Button title="Save" isLoading={save.isRunning} onPress={save.run} />
            </>
          }
        >
          <TextField
            label="Person or need"
            placeholder="Who or what is it for?"
            autoFocus={isNew}
            value={name}
            onChangeText={setName}
            error={hasSubmitted ? errors.name : undefined}
          />
          <TextField
            label="Note (optional)"
            placeholder="What are you asking for?"
            multiline
            value={note}
            onChangeText={setNote}
            error={errors.note}
          />
        </Screen>
      </JournalLockBoundary>
      {hasChanges && !isSaved && <DiscardChangesGuard />}
    </>
  );
}
