import type { ReactElement } from "react";
import { Provider } from "react-redux";

import { AppRoot } from "src/app/AppRoot";
import type { AppRuntime } from "src/app/startApp";
import { ServicesContext } from "src/hooks/useServices";

/** Requires the safe-area contexts above it; the entry point provides them. */
export function App({ runtime: { services, store } }: { runtime: AppRuntime }): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppRoot />
      </Provider>
    </ServicesContext>
  );
}
