const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const PUSH_PARTS = {
  service: 'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  provider: 'com.google.firebase.provider.FirebaseInitProvider',
};

/** expo-notifications sets an app up for push whether it asks or not. Reminders are local, so that is taken out again. */
module.exports = (config) => {
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
  return withAndroidManifest(config, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    for (const [kind, name] of Object.entries(PUSH_PARTS)) {
      const others = (application[kind] ?? []).filter(({ $ }) => $['android:name'] !== name);
      application[kind] = [...others, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return project;
  });
};
