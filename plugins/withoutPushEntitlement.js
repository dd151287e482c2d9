// expo-notifications always asks for push, which local reminders do not need.
// Listed first in app.json, because the first plugin's change is applied last.
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
