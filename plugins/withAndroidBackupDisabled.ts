import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withAndroidSourceFile } from './withAndroidSourceFile';

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUSIONS = STORAGE_DOMAINS.map(
  domain => `    <exclude domain="${domain}" path="." />`
).join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup="false"` no longer stops device-to-device transfer. */
const withAndroidBackupDisabled: ConfigPlugin = config => {
  const configWithRules = withAndroidSourceFile(config, {
    relativePath: 'main/res/xml/data_extraction_rules.xml',
    contents: DATA_EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
};

export default withAndroidBackupDisabled;
