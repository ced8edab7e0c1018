import type { CallableName, CallableRequest, CallableResponse } from "contracts/callables";
import { type BackendClient, BackendError } from "src/services/backend/BackendClient";

type Handlers = {
  [Name in CallableName]?: (
    request: CallableRequest<Name>,
  ) => CallableResponse<Name> | Promise<CallableResponse<Name>>;
};

interface FakeBackendClient extends BackendClient {
  /** A callable without a handler rejects with the code "unreachable". */
  setHandler<Name extends CallableName>(name: Name, handler: Handlers[Name]): void;
}

export function createFakeBackendClient(initialHandlers: Handlers = {}): FakeBackendClient {
  const handlers: Handlers = { ...initialHandlers };
  return {
    setHandler(name, handler) {
      handlers[name] = handler;
    },
    async call(name, request) {
      const handleRequest = handlers[name];
      if (!handleRequest) {
        throw new BackendError("unreachable");
      }
      return handleRequest(request);
    },
  };
}
