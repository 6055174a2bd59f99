import {
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { basename, join, relative } from 'node:path';

/** Installs the sound at `path` where each system looks for a notification's sound by name. */
export const withNotificationSound: ConfigPlugin<string> = (config, path) => {
  config = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const destination = join(platformProjectRoot, 'app/src/main/res/raw', basename(path));
      await cp(join(projectRoot, path), destination);
      return modConfig;
    },
  ]);
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    IOSConfig.XcodeUtils.ensureGroupRecursively(modConfig.modResults, 'Resources');
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: relative(platformProjectRoot, join(projectRoot, path)),
      groupName: 'Resources',
      project: modConfig.modResults,
      isBuildFile: true,
    });
    return modConfig;
  });
};
