const withApplicationXmlResource = require('./with-application-xml-resource');

const NETWORK_SECURITY_CONFIG = `
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>`;

/**
 * Lets Android release builds reach servers that use plain HTTP or a certificate authority that the user installed.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNetworkSecurityConfig(config) {
  return withApplicationXmlResource(config, {
    attribute: 'android:networkSecurityConfig',
    resourceName: 'network_security_config',
    xml: NETWORK_SECURITY_CONFIG,
  });
};
