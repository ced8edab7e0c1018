import { createBufferedEvent } from "src/services/concurrency/bufferedEvent";

it("passes the latest value emitted without a listener to the next listener", () => {
  const event = createBufferedEvent();
  const listener = jest.fn();
  event.emit("first");
  event.emit("second");

  event.subscribe(listener);

  expect(listener.mock.calls).toEqual([["second"]]);
});

it("keeps the current listener when a replaced listener unsubscribes", () => {
  const event = createBufferedEvent();
  const listener = jest.fn();
  const unsubscribeReplacedListener = event.subscribe(jest.fn());
  event.subscribe(listener);

  unsubscribeReplacedListener();
  event.emit("value");

  expect(listener).toHaveBeenCalledWith("value");
});
