const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Once anything is included, all else is left out, and with it the token in shared preferences.

/** op-sqlite's whole folder, so that each database comes with its write-ahead log. */
const LOGBOOKS = '<include domain="database" path="." />';

/** Cloud backup stops at 25 MB, so photos go only from phone to phone. */
const photos = (flags = '') => `<include domain="file" path="photos" ${flags}/>`;

const resources = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${LOGBOOKS}</cloud-backup>
  <device-transfer>${LOGBOOKS}${photos()}</device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
  ${LOGBOOKS}
  ${photos('requireFlags="deviceToDeviceTransfer" ')}
</full-backup-content>`,
  // Older versions can't tell a transfer from a cloud backup.
  'xml/backup_rules.xml': `<full-backup-content>${LOGBOOKS}</full-backup-content>`,
};

async function writeResources(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res');
  for (const [name, xml] of Object.entries(resources)) {
    const file = path.join(folder, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return config;
}

/** Puts the logbooks into Android's cloud backup and its transfer to a new phone. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeResources]), (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifest;
  });
