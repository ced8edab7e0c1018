import { planReminders } from "src/domain/reminders/reminderPlan";
import {
  buildHourlyReminders,
  buildReminder,
  MONDAY_TO_SATURDAY,
} from "test/support/builders/rows";

const NEW_YORK = "America/New_York";
const SUNDAY = 0b000_0001;

function createPlan(reminders, triggerKind, now = "2027-01-10T12:00-05:00", timeZone = NEW_YORK) {
  return planReminders(reminders, { triggerKind, now: Date.parse(now), timeZone });
}

function listDistinct({ notifications }, getValue) {
  return [...new Set(notifications.map((notification) => getValue(notification)))];
}

function listLocalTimes(plan, timeZone = NEW_YORK) {
  const formatter = new Intl.DateTimeFormat("en-GB", { timeZone, timeStyle: "short" });
  return listDistinct(plan, ({ fireAt }) => formatter.format(fireAt));
}

describe.each(["alarm", "calendar"])("with %s triggers", (triggerKind) => {
  it.each(["2027-03-12T12:00Z", "2027-11-05T12:00Z"])(
    "keeps 09:00 across the DST change after %s",
    (now) => {
      expect(listLocalTimes(createPlan([buildReminder()], triggerKind, now))).toEqual(["09:00"]);
    },
  );

  it("keeps 09:00 in another time zone", () => {
    const plan = createPlan([buildReminder()], triggerKind, undefined, "Pacific/Auckland");

    expect(listLocalTimes(plan, "Pacific/Auckland")).toEqual(["09:00"]);
  });

  it("plans only the selected weekdays", () => {
    const plan = createPlan([buildReminder({ days: 0b010_0010 })], triggerKind);

    expect(listDistinct(plan, ({ fireAt }) => new Date(fireAt).getUTCDay())).toEqual([1, 5]);
  });

  it.each([
    ["a disabled reminder", { enabled: false }],
    ["a thought reminder", { type: "thought" }],
  ])("omits %s", (_description, fields) => {
    expect(createPlan([buildReminder(fields)], triggerKind).notifications).toEqual([]);
  });

  it("plans one notification for reminders that share a time slot", () => {
    expect(createPlan([buildReminder(), buildReminder({ days: SUNDAY })], triggerKind)).toEqual(
      createPlan([buildReminder()], triggerKind),
    );
  });

  it("plans the oldest 20 of 22 reminders in any order", () => {
    const reminders = buildHourlyReminders(22);

    expect(createPlan(reminders.toReversed(), triggerKind)).toEqual(
      createPlan(reminders.slice(0, 20), triggerKind),
    );
  });

  it.each(["verse", "prayer"])("gives a %s reminder 7 texts in a week", (type) => {
    const { notifications } = createPlan([buildReminder({ type })], triggerKind);

    expect(new Set(notifications.slice(0, 7).map(({ body }) => body)).size).toBe(7);
  });
});

describe("on iOS", () => {
  it("uses weekly triggers while they fit", () => {
    const plan = createPlan(buildHourlyReminders(9), "calendar");

    expect(plan.notifications.map(({ repeat }) => repeat)).toEqual(
      Array.from({ length: 63 }, () => "weekly"),
    );
  });

  it("uses daily triggers for 20 every-day reminders", () => {
    const plan = createPlan(buildHourlyReminders(20), "calendar");

    expect(plan.notifications.map(({ repeat }) => repeat)).toEqual(
      Array.from({ length: 20 }, () => "daily"),
    );
    expect(plan.endsAt).toBeNull();
  });

  it("plans the nearest 64 occurrences of 20 six-day reminders", () => {
    const plan = createPlan(buildHourlyReminders(20, { days: MONDAY_TO_SATURDAY }), "calendar");

    expect(listDistinct(plan, ({ id }) => id)).toHaveLength(64);
    expect(plan.endsAt).toBe(Date.parse("2027-01-14T03:15-05:00"));
  });

  it("does not base a repeating trigger on a time that DST skips", () => {
    const reminders = [buildReminder({ time: "02:30", days: SUNDAY })];

    expect(listLocalTimes(createPlan(reminders, "calendar", "2027-03-07T12:00Z"))).toEqual([
      "02:30",
    ]);
  });
});

describe("on Android", () => {
  it("uses no repeating trigger", () => {
    expect(listDistinct(createPlan([buildReminder()], "alarm"), ({ repeat }) => repeat)).toEqual([
      "none",
    ]);
  });

  it("keeps the id of an alarm that is due but may be late", () => {
    const earlierPlan = createPlan([buildReminder()], "alarm", "2027-01-10T08:00-05:00");
    const laterPlan = createPlan([buildReminder()], "alarm", "2027-01-10T09:30-05:00");

    expect(laterPlan.notifications[0].id).toBe(earlierPlan.notifications[0].id);
  });
});
