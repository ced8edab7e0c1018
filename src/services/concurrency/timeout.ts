export class TimeoutError extends Error {
  override readonly name = "TimeoutError";

  constructor(timeoutMs: number) {
    super(`The request did not finish within ${timeoutMs} ms`);
  }
}

/** Rejects with TimeoutError after `timeoutMs`. `request` is not cancelled and may still succeed. */
export function waitWithTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    void request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
