import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { join } from 'node:path';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

export async function addDebugPermissions(
  androidDirectory: string,
  permissions: string[],
): Promise<void> {
  for (const buildType of DEBUG_BUILD_TYPES) {
    const manifestPath = join(androidDirectory, `app/src/${buildType}/AndroidManifest.xml`);
    const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const otherEntries = (document.manifest['uses-permission'] ?? []).filter(
      (entry) => !permissions.includes(entry.$['android:name']),
    );
    document.manifest['uses-permission'] = [
      ...otherEntries,
      ...permissions.map((name) => ({ $: { 'android:name': name, 'tools:node': 'replace' } })),
    ];
    await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
  }
}

/**
 * Restores blocked `permissions` in development builds only. A build type's manifest has priority
 * over the main manifest, so its `tools:node="replace"` overrides `tools:node="remove"` there.
 */
export const withDebugPermissions: ConfigPlugin<string[]> = (config, permissions) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await addDebugPermissions(modConfig.modRequest.platformProjectRoot, permissions);
      return modConfig;
    },
  ]);
