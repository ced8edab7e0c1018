import { type ReactElement, useEffect, useState } from "react";
import { Provider } from "react-redux";

import { AppRoot } from "src/app/AppRoot";
import { createAppStore } from "src/app/createAppStore";
import { startListeners } from "src/app/listeners";
import { ServicesContext } from "src/hooks/useServices";
import { launchApp } from "src/redux/launch/launchApp";
import type { Services } from "src/services/Services";

/** Requires the safe-area contexts above it; the entry point provides them. */
export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const stopListeners = startListeners(store.dispatch);
    void store.dispatch(launchApp());
    return stopListeners;
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppRoot />
      </Provider>
    </ServicesContext>
  );
}
