const { defineExtension } = require("../defineExtension");

module.exports = defineExtension({ type: "shield-action", name: "GateShieldAction" });
