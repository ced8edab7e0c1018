import { useEffect, useEffectEvent, useRef } from "react";

import { useAppSelector } from "src/hooks/store";
import type { ReceivedLink } from "src/redux/account/accountSlice";
import { selectIsAppActive } from "src/redux/device/deviceSlice";

/**
 * Calls `onLink` once for each delivery of `link`. It waits until the app is active, because iOS
 * delivers a link before that and refuses to show an unlock prompt until then.
 */
export function useReceivedLink(
  link: ReceivedLink | null,
  onLink: (link: ReceivedLink) => void,
): void {
  const isAppActive = useAppSelector(selectIsAppActive);
  const handledLinkRef = useRef<ReceivedLink | null>(null);
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    if (link && isAppActive && handledLinkRef.current !== link) {
      handledLinkRef.current = link;
      handleLink(link);
    }
  }, [isAppActive, link]);
}
