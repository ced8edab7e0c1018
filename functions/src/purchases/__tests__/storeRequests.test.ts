import { applyStoreTimeout } from "functions/src/purchases/storeRequests";

jest.useFakeTimers();

describe("applyStoreTimeout", () => {
  it("rejects if the request never settles", async () => {
    const result = applyStoreTimeout(new Promise(jest.fn()));

    jest.runAllTimers();

    await expect(result).rejects.toThrow("did not respond");
  });
});
