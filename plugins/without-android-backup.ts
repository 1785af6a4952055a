import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidSourceFile } from './with-android-source-file';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** On Android 12 and later, `allowBackup="false"` alone does not stop a transfer to another device. */
export const withoutAndroidBackup: ConfigPlugin = (config) => {
  const rulesFile = { relativePath: 'main/res/xml/data_extraction_rules.xml', content: DATA_EXTRACTION_RULES };
  return withAndroidManifest(withAndroidSourceFile(config, rulesFile), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
