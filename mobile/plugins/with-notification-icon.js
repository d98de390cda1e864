// @ts-check
const { readFileSync } = require('node:fs');
const { withAndroidResource } = require('./android-resource');

/**
 * Android draws only a notification icon's outline, so the launcher icon would show as a blob.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidResource(config, {
    file: 'drawable-xxxhdpi/ic_notification.png',
    contents: readFileSync(require.resolve('../assets/images/notification-icon.png')),
  });
