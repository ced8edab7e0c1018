import type { JournalKind } from "contracts/rows";

interface EntryText {
  title: string | null;
  firstSentence: string;
}

export const ENTRY_TEXTS: Record<JournalKind, EntryText[]> = {
  reflection: [
    {
      title: "Before the house woke up",
      firstSentence: "Read by the window while the kettle boiled.",
    },
    { title: "On waiting", firstSentence: "Still no news. I noticed how often I check for it." },
    {
      title: "A walk without my phone",
      firstSentence: "Took the long way home and heard the birds.",
    },
    {
      title: "Enough for today",
      firstSentence: "The list is longer than the day. I did three things.",
    },
    { title: "Sunday", firstSentence: "One line of the last hymn has followed me all afternoon." },
    {
      title: "At the café",
      firstSentence: "Ten minutes early for once, so I read today’s verse again.",
    },
    {
      title: null,
      firstSentence: "I was short with everyone at dinner, and went back to say sorry.",
    },
    { title: null, firstSentence: "Put the phone down at the gate and called my sister instead." },
  ],
  answered_prayer: [
    { title: "The results came back clear", firstSentence: "The clinic called just after lunch." },
    {
      title: "A place to live",
      firstSentence: "We signed the lease today, two streets from church.",
    },
    { title: "We are talking again", firstSentence: "A short message, then an hour on the phone." },
    {
      title: "Work at last",
      firstSentence: "The offer arrived the week I had stopped expecting it.",
    },
  ],
  prayer_note: [
    { title: null, firstSentence: "Restless for the first few minutes, then it grew quiet." },
    { title: null, firstSentence: "Prayed for my parents. I should visit this month." },
    { title: null, firstSentence: "More to be thankful for than I thought when I sat down." },
  ],
};

export const ENTRY_SENTENCES = [
  "I want to remember how this felt when the week gets loud again.",
  "Nothing has changed on the outside, but I am less afraid of it.",
  "Lord, teach me to go slowly enough to notice people.",
  "It rained all day, and I didn’t mind.",
  "I keep asking for a plan and being given the next step.",
  "Thankful for a warm kitchen, an honest friend and a full night’s sleep.",
  "Tomorrow I would like to begin here instead of with the news.",
  "I don’t have the words for it yet, so I sat still for a while.",
];

export const PRAYER_REQUESTS = [
  { name: "My mother", note: "For strength after the operation.", status: "active" },
  { name: "Our neighbors", note: "A new baby and very little sleep.", status: "active" },
  { name: "Patience at work", note: "", status: "active" },
  { name: "Our small group", note: "That newcomers would feel at home.", status: "active" },
  { name: "A place to live", note: "", status: "answered" },
  { name: "The spring exams", note: "", status: "archived" },
] as const;
