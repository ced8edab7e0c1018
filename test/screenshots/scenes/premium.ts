import type { Flow } from "test/screenshots/Scene";
import {
  breakCallable,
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
  [
    [
      "paywall-pending",
      "Skip",
      tapTab("Settings"),
      /^Premium/,
      "See plans",
      toggleInPanel("Purchases need approval"),
      /^Subscribe for/,
      "Buy",
      waitForText(/waiting for approval/),
    ],
    [
      "paywall-failed",
      toggleInPanel("Purchases restricted"),
      /^Subscribe for/,
      waitForText(/wasn’t allowed/),
    ],
    [
      "paywall-unverified",
      toggleInPanel("Purchases restricted"),
      breakCallable("verifyPurchase", "reject"),
      tapInPanel("Approve purchase"),
      waitForText(/couldn’t confirm it yet/),
    ],
  ],
];
