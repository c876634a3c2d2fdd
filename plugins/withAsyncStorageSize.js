const { withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '32' };

/**
 * Raises Android's 6 MB AsyncStorage limit. The limit applies to the SQLite file, in which a
 * record with a full note can take a whole 4 KB page.
 */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    return { ...modConfig, modResults: [...otherProperties, SIZE_PROPERTY] };
  });
};
