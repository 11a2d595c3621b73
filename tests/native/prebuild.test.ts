import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { APP_DIRECTORY, resolveAndroidLibraryDirectories, ROOT_DIRECTORY, runExpoProgram } from './expo-cli';
import { findCaptures, readNativeClass } from './native-sources';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'locales', 'package.json', 'plugins'];
const APPLICATION_ID = 'org.example.prebuildtest';
const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/SelfHostedMusic';

type XmlElement = Record<string, unknown>;

interface Manifest {
  'uses-permission'?: XmlElement[];
  application?: XmlElement & Partial<Record<'service' | 'receiver' | 'provider' | 'meta-data', XmlElement[]>>;
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => ['uses-permission', 'service', 'receiver', 'provider', 'meta-data', 'action'].includes(name),
});

let projectDirectory: string;
/** The app's manifest, then those of its libraries. Gradle also merges the manifests of Maven artifacts. */
let manifests: Manifest[];

function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
}

function readXml(filePath: string): XmlElement {
  return xmlParser.parse(readProjectFile(filePath)) as XmlElement;
}

function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readProjectFile(`${IOS_DIRECTORY}/${fileName}`)) as Record<string, unknown>;
}

function findComponent(tag: 'service' | 'receiver' | 'provider' | 'meta-data', name: string): XmlElement | undefined {
  return manifests.flatMap((manifest) => manifest.application?.[tag] ?? []).find((element) => element.name === name);
}

// Prebuild runs on a copy, so it leaves app/android and app/ios alone.
beforeAll(async () => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'music-player-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  const env = { APPLICATION_ID, OMIT_MANAGED_ENTITLEMENTS: '' };
  const [libraryDirectories] = await Promise.all([
    resolveAndroidLibraryDirectories(),
    runExpoProgram('cli', ['prebuild', '--no-install'], { cwd: projectDirectory, env }),
  ]);
  const libraryManifestPaths = libraryDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  manifests = [`${ANDROID_DIRECTORY}/AndroidManifest.xml`, ...libraryManifestPaths].map(
    (filePath) => readXml(filePath).manifest as Manifest,
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('takes its package from APPLICATION_ID', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(`applicationId '${APPLICATION_ID}'`);
  });

  it('requests exactly these permissions, those of libraries included', () => {
    const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);
    const requestedNames = new Set(permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name)));

    expect([...requestedNames].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CHANGE_WIFI_MULTICAST_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'com.android.vending.BILLING',
    ]);
  });

  it('targets an API level that needs no ACCESS_LOCAL_NETWORK permission', () => {
    const versionCatalog = readProjectFile('node_modules/react-native/gradle/libs.versions.toml');

    expect(Number(/^targetSdk = "(\d+)"/m.exec(versionCatalog)?.[1])).toBeLessThan(37);
  });

  it('exports the playback service to Media3 and legacy browsers', () => {
    expect(findComponent('service', 'expo.modules.audioengine.PlaybackService')).toMatchObject({
      exported: 'true',
      foregroundServiceType: 'mediaPlayback',
      'intent-filter': {
        action: [
          { name: 'androidx.media3.session.MediaLibraryService' },
          { name: 'android.media.browse.MediaBrowserService' },
          { name: 'android.media.action.MEDIA_PLAY_FROM_SEARCH' },
        ],
      },
    });
  });

  it('declares a media app to Android Auto', () => {
    const descriptionPath = path.join(
      APP_DIRECTORY,
      'modules/audio-engine/android/src/main/res/xml/automotive_app_desc.xml',
    );

    expect(findComponent('meta-data', 'com.google.android.gms.car.application')?.resource).toBe(
      '@xml/automotive_app_desc',
    );
    expect(readXml(descriptionPath).automotiveApp).toEqual({ uses: { name: 'media' } });
  });

  it('receives a media button while the app is closed', () => {
    expect(findComponent('receiver', 'androidx.media3.session.MediaButtonReceiver')).toMatchObject({
      'intent-filter': { action: [{ name: 'android.intent.action.MEDIA_BUTTON' }] },
    });
  });

  it('exports the artwork provider to the car', () => {
    expect(findComponent('provider', 'expo.modules.audioengine.ArtworkProvider')?.exported).toBe('true');
  });

  it('runs downloads in a private dataSync service', () => {
    expect(findComponent('service', 'expo.modules.backgroundtask.DownloadService')).toMatchObject({
      exported: 'false',
      foregroundServiceType: 'dataSync',
    });
  });

  it('allows plain HTTP and user-installed authorities in release builds', () => {
    expect(manifests[0]?.application?.networkSecurityConfig).toBe('@xml/network_security_config');
    expect(readXml(`${ANDROID_DIRECTORY}/res/xml/network_security_config.xml`)['network-security-config']).toEqual({
      'base-config': {
        cleartextTrafficPermitted: 'true',
        'trust-anchors': { certificates: [{ src: 'system' }, { src: 'user' }] },
      },
    });
  });

  it('excludes downloads and tokens from backups', () => {
    const rules = { exclude: ['downloads', 'datastore'].map((directory) => ({ domain: 'file', path: directory })) };

    expect(manifests[0]?.application).toMatchObject({
      fullBackupContent: '@xml/backup_rules',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    expect(readXml(`${ANDROID_DIRECTORY}/res/xml/backup_rules.xml`)['full-backup-content']).toEqual(rules);
    expect(readXml(`${ANDROID_DIRECTORY}/res/xml/data_extraction_rules.xml`)['data-extraction-rules']).toEqual({
      'cloud-backup': rules,
      'device-transfer': rules,
    });
  });
});

describe('iOS', () => {
  it('takes its bundle identifier from APPLICATION_ID', () => {
    const project = readProjectFile(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`);

    expect(findCaptures(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g)).toEqual([APPLICATION_ID]);
  });

  it('has exactly the CarPlay and multicast entitlements', () => {
    expect(readPlist('SelfHostedMusic.entitlements')).toEqual({
      'com.apple.developer.carplay-audio': true,
      'com.apple.developer.networking.multicast': true,
    });
  });

  it('declares the CarPlay scene beside the phone scene', () => {
    const [carDelegateName] = findCaptures(readNativeClass('swift', 'CarSceneDelegate'), /@objc\((\w+)\)/g);

    expect(readPlist('Info.plist').UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: true,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }],
        CPTemplateApplicationSceneSessionRoleApplication: [
          { UISceneClassName: 'CPTemplateApplicationScene', UISceneDelegateClassName: carDelegateName },
        ],
      },
    });
  });

  it('starts JavaScript on the notification that the audio engine posts', () => {
    const [notificationName] = findCaptures(readNativeClass('swift', 'EventChannel'), /Notification\.Name\("(\w+)"\)/g);

    expect(readProjectFile(`${IOS_DIRECTORY}/AppDelegate.swift`)).toMatch(
      new RegExp(`"${notificationName}".*initializeReactHost`, 's'),
    );
  });

  it('passes a development menu configuration that is not nil in a release build', () => {
    expect(readProjectFile(`${IOS_DIRECTORY}/AppDelegate.swift`)).toContain(
      'devMenuConfiguration: RCTDevMenuConfiguration()',
    );
  });

  it('gives the shared URL cache no disk capacity', () => {
    expect(readProjectFile(`${IOS_DIRECTORY}/AppDelegate.swift`)).toMatch(/URLCache\.shared = .*diskCapacity: 0,/);
  });

  it('allows plain HTTP with no narrower key that would override it', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  it('has audio as its only background mode', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  it('follows the system appearance', () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });

  it.each([
    ['en', 'music server'],
    ['es', 'buscar altavoces'],
    ['ca', 'cercar altaveus'],
  ])('translates the local network prompt into %s', (language, expectedText) => {
    expect(readProjectFile(`${IOS_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      new RegExp(`"NSLocalNetworkUsageDescription" = ".*${expectedText}`),
    );
  });

  it.each(['en', 'es', 'ca'])("translates CarPlay's own strings into %s", (language) => {
    const source = readNativeClass('swift', 'BrowseRequests') + readNativeClass('swift', 'CarTemplateController');
    const strings = readProjectFile(`${IOS_DIRECTORY}/Supporting/${language}.lproj/Localizable.strings`);

    expect(findCaptures(strings, /"(\w+)" =/g)).toEqual(findCaptures(source, /NSLocalizedString\("(\w+)"/g));
  });
});
