export interface LegalText {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

const CONTACT_SECTION = {
  heading: "Questions",
  paragraphs: ["Use the developer contact on Doorpost’s page in the App Store or Google Play."],
};

/** Change this together with any code that sends or stores user data. */
export const PRIVACY_POLICY: LegalText = {
  title: "Privacy policy",
  summary:
    "Until you sign in, Doorpost sends nothing you write to its server. There are no ads and no analytics, and nothing is sold.",
  sections: [
    {
      heading: "On your phone",
      paragraphs: [
        "Doorpost stores your journal, drafts, prayer requests, prayer sessions, saved verses and thoughts, reminders, guarded apps, gate schedules, gate history and settings on this phone.",
        "If your phone backs up to iCloud, Google or a computer, that backup can include them. The journal lock hides your writing on screen; it doesn’t encrypt it.",
      ],
    },
    {
      heading: "The gate",
      paragraphs: [
        "On iPhone, Screen Time gives Doorpost a code for each app you choose, and not its name. On Android, Doorpost reads the list of your apps and which one is open. It never sees what you do inside them.",
        "Your gate history holds only your guarded apps: when a gate appeared, its verse, how long you waited and what you chose.",
      ],
    },
    {
      heading: "Without an account",
      paragraphs: [
        "Doorpost asks its server for thoughts and prayer sessions, even when you’re signed out. The server runs on Google’s Firebase, which receives and may log your IP address, your kind of device and what was requested.",
      ],
    },
    {
      heading: "If you sign in",
      paragraphs: [
        "Firebase stores your email address and how you signed in, and your name and picture link if Google supplies them.",
        "Everything listed under “On your phone”, apart from drafts and settings, is copied to your account with a random identifier for this installation. On Android that includes the names of your guarded apps.",
        "It is encrypted on the way and in storage, but not end to end: the people who run Doorpost’s server are able to read it, including your journal and prayer requests.",
        "If you’re signed out without asking to be, Doorpost sends your account’s identifier to the server to learn whether the account was deleted.",
      ],
    },
    {
      heading: "If you subscribe",
      paragraphs: [
        "Apple or Google takes your payment, and Doorpost never sees your card. The server keeps the store’s purchase identifier, your plan and its status, and checks them with the store. If you’re signed out, they are kept under a random identifier.",
        "For thought reminders, the server also keeps this phone’s notification token, platform and time zone, your reminder days and times, and which thoughts it has sent you. Apple or Google delivers them, and gives this installation an identifier for that only once you turn one on. Verse and prayer reminders come from the phone itself.",
      ],
    },
    {
      heading: "What you pass on",
      paragraphs: [
        "An export or a shared verse goes only where you send it. An export isn’t encrypted.",
        "Read aloud hands the words of a prayer, which can include your prayer requests, to your phone’s speech service. Some voices work over the internet.",
      ],
    },
    {
      heading: "Deleting",
      paragraphs: [
        "A deleted item stays hidden in this phone’s storage. If it had synced, the server erases its content after 30 days, and keeps only its identifier, its dates and checksums.",
        "“Delete all local data”, in Your data, erases Doorpost’s data from this phone. Deleting your account, in Account, erases your synced data, purchase record, notification details and sign-in from the server. Neither one changes your backups or exports, or cancels a subscription.",
      ],
    },
    CONTACT_SECTION,
  ],
};

export const TERMS: LegalText = {
  title: "Terms of use",
  summary: "The gate, the daily verse, your journal and the built-in prayers are free.",
  sections: [
    {
      heading: "Using Doorpost",
      paragraphs: [
        "Doorpost is for your personal use. The license terms of the store you installed it from also apply.",
        "The gate is an invitation to pause, and not a lock or a parental control. Your phone can stop it, and can delay or withhold a reminder.",
        "Its prayers and thoughts don’t replace pastoral, medical or professional care.",
      ],
    },
    {
      heading: "Your writing",
      paragraphs: [
        "What you write belongs to you. If you sign in, you allow Doorpost to store it and deliver it to your devices. You can export or delete it at any time, with or without Premium.",
      ],
    },
    {
      heading: "Premium",
      paragraphs: [
        "Premium is a subscription that opens the full library and thought reminders. You see its price and length before you buy, and Apple or Google charges your store account.",
        "It renews automatically until you cancel it in your store’s subscription settings. On the App Store, cancel at least 24 hours before it renews. Deleting the app or your account doesn’t cancel it. Refunds follow the store’s rules.",
        "When Premium ends, its thoughts and prayer sessions lock again. Everything you wrote stays.",
      ],
    },
    CONTACT_SECTION,
  ],
};
