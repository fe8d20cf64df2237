const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, which a busy counter fills in about a year. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = gradle.modResults.filter((entry) => entry.key !== key);
    gradle.modResults.push({ type: 'property', key, value: '256' });
    return gradle;
  });
