import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { formatCount } from "src/domain/formatting";
import { useAppDispatch, useAppSelector } from "src/hooks/store";
import { selectHasGateImportError } from "src/redux/gate/gateSlice";
import { importGateEvents } from "src/redux/gate/importGateEvents";
import { selectUnacknowledgedInvalidKeys } from "src/redux/launch/launchSlice";
import { acknowledgeInvalidKeys } from "src/redux/launch/acknowledgeInvalidKeys";
import { useAsyncAction } from "src/hooks/useAsyncAction";

export function StorageNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const hasImportError = useAppSelector(selectHasGateImportError);
  const invalidKeyCount = useAppSelector(selectUnacknowledgedInvalidKeys).length;
  const acknowledge = useAsyncAction(() => dispatch(acknowledgeInvalidKeys()));

  return (
    <>
      {hasImportError && (
        <Banner
          tone="error"
          message="Your latest gate couldn’t be counted yet. Your phone may be low on storage."
          action={{ title: "Retry", onPress: () => void dispatch(importGateEvents()) }}
        />
      )}
      {invalidKeyCount > 0 && (
        <Banner
          tone="error"
          message={`${formatCount(invalidKeyCount, "saved item")} couldn’t be read. Nothing was erased, and everything else is here.`}
          action={{ title: "OK", onPress: acknowledge.run }}
        />
      )}
    </>
  );
}
