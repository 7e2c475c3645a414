import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
} from 'expo/config-plugins';

/** AsyncStorage's SQLite files. Android backs up nothing else once a rule includes a file, so the tokens stay out. */
const INCLUDE_RULES = ['RKStorage', 'RKStorage-journal', 'RKStorage-wal']
  .map((path) => `<include domain="database" path="${path}"/>`)
  .join('');

/** Android 11 and earlier read the first resource, and later versions the second. */
const XML_BY_RESOURCE_NAME = {
  backup_rules: `<full-backup-content>${INCLUDE_RULES}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${INCLUDE_RULES}</cloud-backup><device-transfer>${INCLUDE_RULES}</device-transfer></data-extraction-rules>`,
};

/** Includes AsyncStorage in the phone's backups. Its iOS default and expo-secure-store's Android rules exclude it. */
const withStorageBackup: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plistConfig;
  });
  config = withAndroidManifest(config, (manifestConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return manifestConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const directory = join(projectConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, xml] of Object.entries(XML_BY_RESOURCE_NAME)) {
        await writeFile(join(directory, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return projectConfig;
    },
  ]);
};

export default withStorageBackup;
