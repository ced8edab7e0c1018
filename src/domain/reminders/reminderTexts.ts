import type { ReminderType } from "contracts/rows";
import { getEpochDay } from "contracts/timeZones";
import { getCyclicItem } from "src/domain/arrays";
import { formatWeekdays } from "src/domain/formatting";
import { getReminderLimit, type LocalReminderType } from "src/domain/reminders/reminderRules";

export const REMINDER_TYPE_LABELS: Record<ReminderType, string> = {
  verse: "Verse",
  prayer: "Prayer",
  thought: "Thought",
};

export const REMINDER_TITLES: Record<ReminderType, string> = {
  verse: "Today’s verse",
  prayer: "A moment to pray",
  thought: "A thought for you",
};

/** A reminder can be set for any hour, so no text names a time of day. */
const REMINDER_BODIES: Record<LocalReminderType, string[]> = {
  verse: [
    "A moment with Scripture is ready when you are.",
    "One verse, and no hurry.",
    "Here are a few words to carry with you.",
    "Today’s verse is here whenever you’d like it.",
    "There’s a line of Scripture worth reading slowly.",
    "Take a breath, and read one verse.",
    "Old words, for the day you’re having.",
    "A short reading, if you have a minute.",
    "Come and see what today’s verse says.",
  ],
  prayer: [
    "There’s room for a few quiet minutes, if you’d like them.",
    "Come as you are. Two minutes is plenty.",
    "Whatever you’re carrying, you can bring it to God.",
    "You don’t need the right words to begin.",
    "Is there someone you’d like to pray for?",
    "A little stillness is here when you want it.",
    "Is there something to say thank you for?",
    "God is near. Would you like to sit a while?",
    "Slow down for a moment, and be heard.",
  ],
};

/** Consecutive dates, and different hours of one date, give different texts. */
export function getReminderBody(type: LocalReminderType, date: string, time: string): string {
  const hour = Number(time.slice(0, 2));
  return getCyclicItem(REMINDER_BODIES[type], getEpochDay(date) + hour);
}

export function getReminderLimitMessage(type: ReminderType): string {
  const types = type === "thought" ? "thought" : "verse and prayer";
  return `Up to ${getReminderLimit(type)} ${types} reminders can be on at once. Turn one off first.`;
}

export function getReminderConflictMessage(type: ReminderType, weekdayMask: number): string {
  return `You already have a ${type} reminder at this time (${formatWeekdays(weekdayMask)}). Choose another time or other days.`;
}
