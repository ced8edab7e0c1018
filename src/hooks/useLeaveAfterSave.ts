import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

interface LeaveAfterSave {
  isSaved: boolean;
  markSaved: () => void;
}

/** Goes back one render after `markSaved`, so that a DiscardChangesGuard can unmount first. */
export function useLeaveAfterSave(): LeaveAfterSave {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return { isSaved, markSaved: () => setIsSaved(true) };
}
