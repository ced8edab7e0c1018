// Noon on Sunday, January 10, in the test phone's time zone.
const START_TIME = Date.parse("2027-01-10T12:00:00-05:00");

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
});
