const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/**
 * Writes `xml` to res/xml/`resourceName`.xml, and points `attribute` of the manifest's application element at it.
 * @type {import('expo/config-plugins').ConfigPlugin<{ attribute: string, resourceName: string, xml: string }>}
 */
module.exports = function withApplicationXmlResource(config, { attribute, resourceName, xml }) {
  const configWithFile = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${resourceName}.xml`), `<?xml version="1.0" encoding="utf-8"?>${xml}\n`);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithFile, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$[attribute] = `@xml/${resourceName}`;
    return modConfig;
  });
};
