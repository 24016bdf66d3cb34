import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import configPlugins from 'expo/config-plugins';
import { APP, run, scratchFolder } from './support.mjs';

const readXml = (file) => configPlugins.XML.readXMLAsync({ path: file });

/** Only the first two ever prompt. */
const ANDROID_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'BILLING',
  'DETECT_SCREEN_CAPTURE', // expo-screen-capture crashes on Android 14 without it.
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

async function libraryManifests() {
  const linked = (command) =>
    run(APP, 'expo-modules-autolinking', command, '-p', 'android', '--json').then(JSON.parse);
  const [{ modules }, { dependencies }] = await Promise.all(['resolve', 'react-native-config'].map(linked));
  return [
    ...modules.flatMap(({ projects }) => projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .flatMap(({ sourceDir }) =>
      ['', 'New'].map((variant) => `${sourceDir}/src/main/AndroidManifest${variant}.xml`),
    )
    .filter((file) => fs.existsSync(file));
}

function permissionsIn({ manifest }) {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])].map(
    ({ $ }) => ({
      name: $['android:name'].split('.').at(-1),
      removed: $['tools:node'] === 'remove',
    }),
  );
}

describe('the native projects from expo prebuild', () => {
  // Prebuild may edit package.json, so it works on a copy.
  const project = scratchFolder();
  const android = (file) => readXml(path.join(project, 'android/app/src/main', file));
  const ios = (file) => fs.readFileSync(path.join(project, 'ios/PhotoOrganizer', file), 'utf8');

  before(async () => {
    for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
      fs.cpSync(path.join(APP, name), path.join(project, name), { recursive: true });
    }
    await run(project, 'expo', 'prebuild', '--no-install');
  });

  test('Android, with its libraries, asks for no storage, photo library or location', async () => {
    const own = permissionsIn(await android('AndroidManifest.xml'));
    const manifests = await libraryManifests();
    const libraries = (await Promise.all(manifests.map(readXml))).flatMap(permissionsIn);
    assert.ok(
      libraries.some(({ name }) => name === 'READ_MEDIA_IMAGES'),
      'the libraries were read',
    );

    // As Gradle merges them: all that anyone asks for, less what the app removes.
    const merged = new Set([...own, ...libraries].map(({ name }) => name));
    for (const { name, removed } of own) if (removed) merged.delete(name);
    assert.deepEqual(merged, new Set(ANDROID_PERMISSIONS));
  });

  test('Android backs nothing up to the cloud, and moves the library to a new phone', async () => {
    const application = (await android('AndroidManifest.xml')).manifest.application[0].$;
    assert.equal(application['android:allowBackup'], 'false');

    const resource = application['android:dataExtractionRules'].slice(1);
    const rules = (await android(`res/${resource}.xml`))['data-extraction-rules'];
    const whole = (...domains) => domains.map((domain) => ({ $: { domain, path: '.' } }));
    assert.deepEqual(structuredClone(rules), {
      'cloud-backup': [{ exclude: whole('root', 'file', 'database', 'sharedpref', 'external') }],
      'device-transfer': [{ include: whole('file') }],
    });
  });

  test('iOS states no purpose for location or for adding to the photo library', () => {
    assert.deepEqual(ios('Info.plist').match(/\w+UsageDescription/g), [
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription', // Expo's, for finding a development server.
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription', // The App Store demands it of code that links Photos. It is never shown.
    ]);
  });

  test('iOS shows the documents folder to neither Files, Finder nor iCloud Drive', () => {
    assert.doesNotMatch(ios('Info.plist'), /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
    assert.doesNotMatch(ios('PhotoOrganizer.entitlements'), /icloud|ubiquity/i);
  });

  test('an iPad turns to landscape', () => {
    assert.match(ios('Info.plist'), /~ipad<\/key>((?!<\/array>).)*LandscapeLeft/s);
  });
});

test('the app asks only for the camera and the microphone', () => {
  const source = fs
    .readdirSync(path.join(APP, 'src'), { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => fs.readFileSync(path.join(APP, 'src', file), 'utf8'))
    .join('');
  assert.deepEqual(
    new Set(source.match(/\b(request|use)\w*Permission\w*|PermissionsAndroid|geolocation/g)),
    new Set(['requestCameraPermission', 'requestMicrophonePermission']),
  );
});
