import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** expo-notifications always adds the iOS push entitlement, which local reminders do not need. */
export const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
