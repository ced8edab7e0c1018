import { FakeAppleSignInButton } from "dev/fakes/FakeAppleSignInButton";
import { FakeAppTokenLabel } from "dev/fakes/FakeAppTokenLabel";
import { FakeDateTimePicker } from "dev/fakes/FakeDateTimePicker";
import { FakeHtmlView } from "dev/fakes/FakeHtmlView";
import type { NativeComponents } from "src/services/Services";

export const fakeComponents: NativeComponents = {
  AppleSignInButton: FakeAppleSignInButton,
  AppTokenLabel: FakeAppTokenLabel,
  DateTimePicker: FakeDateTimePicker,
  HtmlView: FakeHtmlView,
};
