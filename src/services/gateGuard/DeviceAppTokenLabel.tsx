import type { ReactElement } from "react";

import { NativeAppTokenLabel } from "modules/gate-guard";
import type { AppTokenLabelProps } from "src/services/gateGuard/AppTokenLabel";

/** iOS only. The native view has no intrinsic size: `style` must give its width and height. */
export function DeviceAppTokenLabel(props: AppTokenLabelProps): ReactElement {
  return <NativeAppTokenLabel {...props} />;
}
