import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

/** Copies each directory of `plugins/android` into the Kotlin package `app.bayn.<directory>`. */
export const withKotlinSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, 'plugins/android'),
        join(platformProjectRoot, 'app/src/main/java/app/bayn'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);
