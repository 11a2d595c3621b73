const withApplicationXmlResource = require('./with-application-xml-resource');

// react-native-keychain keeps its entries in the datastore directory.
const EXCLUSIONS = `
    <exclude domain="file" path="downloads" />
    <exclude domain="file" path="datastore" />`;

const RULES_BEFORE_ANDROID_12 = `
<full-backup-content>${EXCLUSIONS}
</full-backup-content>`;

const RULES_SINCE_ANDROID_12 = `
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>`;

/**
 * Keeps downloads and tokens out of Android backups.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupRules(config) {
  const configWithLegacyRules = withApplicationXmlResource(config, {
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: RULES_BEFORE_ANDROID_12,
  });
  return withApplicationXmlResource(configWithLegacyRules, {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: RULES_SINCE_ANDROID_12,
  });
};
