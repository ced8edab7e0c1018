import { registerRootComponent } from "expo";

import { createBrowserPhone } from "dev/browser/createBrowserPhone";
import { ignoreNativeDriverWarning } from "dev/browser/ignoreNativeDriverWarning";
import { loadSystemFont } from "dev/browser/loadSystemFont";
import { styleTextInputs } from "dev/browser/styleTextInputs";
import { simulateTextScale } from "dev/browser/textScale";
import { Simulator } from "dev/simulator/Simulator";
import { App } from "src/app/App";
import { startApp } from "src/app/startApp";

const phone = createBrowserPhone(new URLSearchParams(location.search).get("phone") ?? "1");
const runtime = startApp(phone);
ignoreNativeDriverWarning();
loadSystemFont();
styleTextInputs();
simulateTextScale(phone.display);

// For the screenshot script and the browser's console.
Object.assign(globalThis, { phone });

registerRootComponent(() => (
  <Simulator phone={phone}>
    <App runtime={runtime} />
  </Simulator>
));
