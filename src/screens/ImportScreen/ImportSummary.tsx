import type { ReactElement } from "react";

import { getLocalDate } from "contracts/timeZones";
import { AppText } from "src/components/AppText/AppText";
import { Banner } from "src/components/Banner/Banner";
import { ListRow } from "src/components/ListRow/ListRow";
import { ListSection } from "src/components/ListSection/ListSection";
import type { ExportContent } from "src/domain/dataExport/exportFormat";
import { TABLE_LABELS } from "src/domain/dataExport/importTexts";
import { formatCount, formatDate, formatInteger } from "src/domain/formatting";
import { useAppSelector } from "src/hooks/store";
import { selectTimeZone } from "src/redux/device/deviceSlice";
import type { ImportPreview } from "src/redux/localData/importData";

interface Props {
  content: ExportContent;
  preview: ImportPreview;
}

export function ImportSummary({ content, preview }: Props): ReactElement {
  const timeZone = useAppSelector(selectTimeZone);
  const exportDate = formatDate(getLocalDate(content.exportedAt, timeZone), "MMMM D, YYYY");
  const { additions, copyCount, draftCount, restoredCount, settingCount } = preview;

  return (
    <>
      <AppText color="textSecondary">
        Exported on {exportDate}. What’s already on this phone stays as it is.
      </AppText>
      {copyCount > 0 && (
        <Banner
          icon="copy-outline"
          message={`${formatCount(copyCount, "entry reads", "entries read")} differently on this phone. You’ll keep both versions.`}
        />
      )}
      {restoredCount > 0 && (
        <Banner
          icon="arrow-undo-outline"
          message={`${formatCount(restoredCount, "item")} that you deleted will come back.`}
        />
      )}
      {preview.hasAppsOfOtherInstallations && (
        <Banner message="Apps chosen on another phone aren’t guarded here. Choose them again in Apps to guard." />
      )}
      {content.unreadableValues.length > 0 && (
        <Banner message="Some items were already damaged when this file was made. They stay in the file and won’t be imported." />
      )}
      <ListSection title="Will be added">
        {additions.map(({ table, rowCount }) => (
          <ListRow key={table} title={TABLE_LABELS[table]} value={formatInteger(rowCount)} />
        ))}
        {draftCount > 0 && <ListRow title="Drafts" value={formatInteger(draftCount)} />}
        {settingCount > 0 && <ListRow title="Settings" value={formatInteger(settingCount)} />}
      </ListSection>
    </>
  );
}
