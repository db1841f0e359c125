const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares background fetch for every app. Trips need only location and audio. */
module.exports = (config) =>
  withInfoPlist(config, (plist) => {
    const modes = plist.modResults.UIBackgroundModes;
    plist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plist;
  });
