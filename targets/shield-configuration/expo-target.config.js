const { defineExtension } = require("../defineExtension");

module.exports = defineExtension({ type: "shield-config", name: "GateShieldConfiguration" });
