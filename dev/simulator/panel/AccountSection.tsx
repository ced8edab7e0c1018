import { type ReactElement, useState } from "react";

import { fetchSignInLinks } from "dev/authEmulator";
import { DOORPOST } from "dev/fakes/fakeAppLifecycle";
import { TEST_LOGINS } from "dev/fakes/fakeIdentityProviders";
import {
  PanelButton,
  PanelSection,
  PanelText,
  type SectionProps,
} from "dev/simulator/panel/PanelControls";
import { useObservableState } from "dev/simulator/useObservableState";

export function AccountSection({ phone }: SectionProps): ReactElement {
  const { email: selectedLogin } = useObservableState(phone.identityProviders.state);
  const [linksByEmail, setLinksByEmail] = useState(new Map<string, string>());
  const [statusText, setStatusText] = useState("Sign-in links arrive here, not by email.");

  async function loadSignInLinks(): Promise<void> {
    try {
      const links = await fetchSignInLinks();
      setLinksByEmail(links);
      setStatusText(`Unused sign-in links: ${links.size}`);
    } catch {
      setStatusText("The Auth emulator is not running.");
    }
  }

  function openLink(link: string): void {
    phone.appLifecycle.showApp(DOORPOST);
    phone.links.deliverUrl(link);
  }

  return (
    <PanelSection title="Account">
      <PanelText>Test login for Apple and Google</PanelText>
      {TEST_LOGINS.map((email) => (
        <PanelButton
          key={email}
          title={email}
          isSelected={email === selectedLogin}
          onPress={() => phone.identityProviders.state.set({ email })}
        />
      ))}
      <PanelText>{statusText}</PanelText>
      <PanelButton title="Check inbox" onPress={() => void loadSignInLinks()} />
      {[...linksByEmail].map(([email, link]) => (
        <PanelButton key={email} title={`Open link for ${email}`} onPress={() => openLink(link)} />
      ))}
    </PanelSection>
  );
}
