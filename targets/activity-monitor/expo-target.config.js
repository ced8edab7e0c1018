const { defineExtension } = require("../defineExtension");

module.exports = defineExtension({ type: "device-activity-monitor", name: "GateActivityMonitor" });
