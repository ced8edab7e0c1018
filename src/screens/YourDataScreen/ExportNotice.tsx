import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import type { ExportAction } from "src/screens/YourDataScreen/useExport";

export function ExportNotice({
  exportAction,
}: {
  exportAction: ExportAction;
}): ReactElement | null {
  if (exportAction.hasFailed) {
    return (
      <Banner
        tone="error"
        message="The export couldn’t be made. Check that your phone has free space, then try again."
      />
    );
  }
  return exportAction.hasUnreadableValues ? (
    <Banner message="Some items on this phone are damaged. Their text is at the end of the file, where you can read it, but they can’t be imported." />
  ) : null;
}
