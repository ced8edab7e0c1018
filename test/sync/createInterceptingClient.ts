import { BackendError } from "src/services/backend/BackendClient";

/** Wraps a BackendClient, so that a test can delay, drop or change its calls. */
export function createInterceptingClient(backendClient) {
  const nextInterceptors = new Map();

  const client = {
    calls: [],
    /** Handles each call that `interceptNext` has not claimed. `send` performs the real call. */
    interceptor: (send) => send(),
    interceptNext: (name, interceptor) => nextInterceptors.set(name, interceptor),
    /** Runs `action` after the server has responded, and before the device receives the response. */
    runBeforeNextResponse: (name, action) =>
      client.interceptNext(name, async (send) => {
        const response = await send();
        await action();
        return response;
      }),
    dropNextResponse: (name) =>
      client.runBeforeNextResponse(name, () => Promise.reject(new BackendError("timeout"))),
    countCalls: (name) => client.calls.filter((call) => call.name === name).length,
    async call(name, request) {
      const interceptor = nextInterceptors.get(name) ?? client.interceptor;
      nextInterceptors.delete(name);
      client.calls.push({ name, request });
      return interceptor((sentRequest = request) => backendClient.call(name, sentRequest), request);
    },
  };
  return client;
}
