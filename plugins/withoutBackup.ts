import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

const RESOURCE_NAME = 'data_extraction_rules';

/** Excluding `root` does not cover the other domains. */
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

export async function writeDataExtractionRules(androidDirectory: string): Promise<void> {
  const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  await XML.writeXMLAsync({
    path: join(androidDirectory, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
  });
}

/**
 * Excludes all app data from Android's cloud backup and device transfer. From Android 12,
 * `allowBackup: false` alone no longer prevents a device transfer.
 */
export const withoutBackup: ConfigPlugin = (config) => {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      await writeDataExtractionRules(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
};
