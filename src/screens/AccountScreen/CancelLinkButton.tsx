import type { ReactElement } from "react";

import { Button } from "src/components/Button/Button";
import type { AccountAction } from "src/hooks/useAccountAction";
import { cancelLinkRequest } from "src/redux/account/emailLinks";

export function CancelLinkButton({ run }: Pick<AccountAction<"cancel">, "run">): ReactElement {
  return (
    <Button
      variant="quiet"
      size="small"
      title="Sign in another way"
      onPress={() => run("cancel", cancelLinkRequest())}
    />
  );
}
