import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { useAppSelector } from "src/hooks/store";
import { selectGatePhase } from "src/redux/gate/gateSlice";

export function GateError(): ReactElement | null {
  return useAppSelector(selectGatePhase).name === "failed" ? (
    <Banner tone="error" message="That didn’t go through. Please try again." />
  ) : null;
}
