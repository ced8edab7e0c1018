import type { ReactElement } from "react";
import { View } from "react-native";

import type { SyncFields } from "contracts/rows";
import { AppText } from "src/components/AppText/AppText";
import { Icon } from "src/components/Icon/Icon";
import { styles } from "src/components/PendingMarker/PendingMarker.styles";
import { useAppSelector } from "src/hooks/store";
import { selectSignedInUser } from "src/redux/auth/authSlice";
import { size } from "src/style/layout";

/** Renders nothing unless a user is signed in and `row` is dirty. */
export function PendingMarker({ row }: { row: Pick<SyncFields, "dirty"> }): ReactElement | null {
  const isSignedIn = useAppSelector((state) => selectSignedInUser(state) !== null);
  if (!isSignedIn || !row.dirty) {
    return null;
  }
  return (
    <View style={styles.marker}>
      <Icon name="cloud-upload-outline" color="textSecondary" size={size.iconSm} />
      <AppText variant="secondary" color="textSecondary">
        Waiting to sync
      </AppText>
    </View>
  );
}
