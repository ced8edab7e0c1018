import type { Flow } from "test/screenshots/Scene";
import {
  breakService,
  tapInPanel,
  tapTab,
  toggleInPanel,
  waitForText,
} from "test/screenshots/steps";

export const premiumFlows: Flow[] = [
  [
    ["subscription-free", "Skip", tapTab("Settings"), /^Premium/, waitForText("See plans")],
    ["paywall", "See plans", waitForText("Yearly")],
    ["paywall-nothing-to-restore", "Restore purchases", waitForText(/no active subscription/)],
    ["paywall-offline", "Close", toggleInPanel("Airplane mode"), "See plans"],
    [
      "subscription-active",
      "Close",
      toggleInPanel("Airplane mode"),
      tapInPanel("Active"),
      waitForText("Manage subscription"),
    ],
    ["subscription-on-hold", tapInPanel("On hold"), waitForText(/payment/i)],
    [
      "paywall-loading",
      tapInPanel("Lapsed"),
      breakService("storeBilling", "listProducts", "hang"),
      "See plans",
    ],
  ],
];
