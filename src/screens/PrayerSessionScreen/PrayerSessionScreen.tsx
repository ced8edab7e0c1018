import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { PrayerPlayer, type PrayerResult } from "src/components/PrayerPlayer/PrayerPlayer";
import { useAppSelector } from "src/hooks/store";
import type { RootScreenProps } from "src/navigation/routes";
import { selectIsGateOpen } from "src/redux/gate/gateSlice";
import { selectPlayableSession } from "src/redux/prayer/publishedSessionsSlice";
import { SessionClosing } from "src/screens/PrayerSessionScreen/SessionClosing";
import { SessionUnavailable } from "src/screens/PrayerSessionScreen/SessionUnavailable";

export function PrayerSessionScreen({
  navigation,
  route,
}: RootScreenProps<"PrayerSession">): ReactElement {
  const isFocused = useIsFocused();
  const isGateOpen = useAppSelector(selectIsGateOpen);
  const playableSession = useAppSelector((state) =>
    selectPlayableSession(state, route.params.sessionId),
  );
  // A session that has started plays to its end, even if it is withdrawn or premium lapses.
  const [session, setSession] = useState(playableSession);
  const [result, setResult] = useState<PrayerResult | null>(null);
  if (!session && playableSession) {
    setSession(playableSession);
  }

  if (!session) {
    return <SessionUnavailable onBack={() => navigation.goBack()} />;
  }
  if (!result) {
    return (
      <PrayerPlayer session={session} isCovered={isGateOpen || !isFocused} onFinish={setResult} />
    );
  }
  return (
    <SessionClosing
      focus={session.focus}
      result={result}
      onAddNote={() =>
        navigation.replace("JournalEditor", {
          prefill: { kind: "prayer_note", linkedLogId: result.logId },
        })
      }
      onClose={() => navigation.goBack()}
    />
  );
}
