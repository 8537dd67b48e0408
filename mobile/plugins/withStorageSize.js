const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage holds 6 MB on Android by default, which a few hundred long Japanese notes would fill. */
module.exports = (config) =>
  withGradleProperties(config, (project) => {
    const others = project.modResults.filter((entry) => entry.key !== KEY);
    return { ...project, modResults: [...others, { type: 'property', key: KEY, value: '100' }] };
  });
