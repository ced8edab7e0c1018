import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import type { ReactElement } from "react";

import type { AppleSignInButtonProps } from "src/services/identityProviders/IdentityProviders";
import { size } from "src/style/layout";
import { useAppTheme } from "src/style/themes";

export function DeviceAppleSignInButton({ onPress }: AppleSignInButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useAppTheme().dark ? WHITE : BLACK}
      cornerRadius={size.button / 2}
      style={{ height: size.button }}
      onPress={onPress}
    />
  );
}
