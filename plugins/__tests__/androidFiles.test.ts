import { AndroidConfig, XML } from 'expo/config-plugins';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { addDebugPermissions } from '../withDebugPermissions';
import { writeDataExtractionRules } from '../withoutBackup';

const BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';
const OVERLAY = 'android.permission.SYSTEM_ALERT_WINDOW';

let androidDirectory: string;

function getManifestPath(buildType: string): string {
  return join(androidDirectory, `app/src/${buildType}/AndroidManifest.xml`);
}

beforeEach(() => {
  androidDirectory = mkdtempSync(join(tmpdir(), 'bayn-android-'));
  for (const manifestPath of BUILD_TYPES.map(getManifestPath)) {
    mkdirSync(dirname(manifestPath), { recursive: true });
    writeFileSync(
      manifestPath,
      `<manifest><uses-permission android:name="${OVERLAY}"/></manifest>`,
    );
  }
});
afterEach(() => rmSync(androidDirectory, { recursive: true }));

it.each(BUILD_TYPES)('adds INTERNET to the %s manifest once in two runs', async (buildType) => {
  await addDebugPermissions(androidDirectory, [INTERNET]);
  await addDebugPermissions(androidDirectory, [INTERNET]);
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getManifestPath(buildType),
  );
  expect(manifest['uses-permission']).toEqual([
    { $: { 'android:name': OVERLAY } },
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ]);
});

it.each(['cloud-backup', 'device-transfer'])('excludes app data from %s', async (section) => {
  await writeDataExtractionRules(androidDirectory);
  const path = join(androidDirectory, 'app/src/main/res/xml/data_extraction_rules.xml');
  const expectedEntries = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  }));
  expect(await XML.readXMLAsync({ path })).toMatchObject({
    'data-extraction-rules': { [section]: [{ exclude: expect.arrayContaining(expectedEntries) }] },
  });
});
