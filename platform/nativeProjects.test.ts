// Nothing compiles the native projects in CI, so their settings are held as text.
import fs from 'node:fs';
import path from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import app from '../app.json';
import {version} from '../package.json';

const fromRoot = file => path.join(__dirname, '..', file);
const read = file => fs.readFileSync(fromRoot(file), 'utf8');

const MAIN = 'android/app/src/main';
const IOS = 'ios/DiveLogSocial';
const manifest = read(`${MAIN}/AndroidManifest.xml`);
const activity = read(`${MAIN}/java/com/divelogsocial/MainActivity.kt`);
const appGradle = read('android/app/build.gradle');
const plist = read(`${IOS}/Info.plist`);
const xcodeProject = read(`${IOS}.xcodeproj/project.pbxproj`);

const plistValue = key =>
  new RegExp(`<key>${key}</key>\\s*(?:<string>(.*)</string>|<(\\w+)/>)`)
    .exec(plist)
    ?.slice(1)
    .find(Boolean);

test('every native XML file is well formed', () => {
  const files = [MAIN, IOS].flatMap(folder =>
    fs
      .readdirSync(fromRoot(folder), {recursive: true})
      .filter(file => /\.(xml|plist|storyboard|xcprivacy)$/.test(file))
      .map(file => path.join(folder, file)),
  );
  expect(files.length).toBeGreaterThan(10);
  expect(files.filter(f => XMLValidator.validate(read(f)) !== true)).toEqual(
    [],
  );
});

test('both projects start the registered app, by its name and version', () => {
  expect(activity).toContain(`= "${app.name}"`);
  expect(read(`${IOS}/AppDelegate.swift`)).toContain(`Name: "${app.name}"`);
  expect(read(`${MAIN}/res/values/strings.xml`)).toContain(app.displayName);
  expect(plistValue('CFBundleDisplayName')).toBe(app.displayName);
  expect(appGradle).toContain(`versionName "${version}"`);
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});

test('both open divelogsocial:// links', () => {
  expect(manifest).toMatch(
    /BROWSABLE" \/>\s*<data android:scheme="divelogsocial"/,
  );
  expect(plist).toMatch(/URLSchemes<\/key>\s*<array>\s*<string>divelogsocial</);
  expect(read(`${IOS}/AppDelegate.swift`)).toContain('RCTLinkingManager');
});

describe('Android', () => {
  test('asks for these permissions and no others', () => {
    expect(manifest.match(/(?<=android\.permission\.)\w+/g)).toEqual([
      'INTERNET',
      'CAMERA',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest).toMatch(/STORAGE"\s+android:maxSdkVersion="29"/);
  });

  test('keeps data out of backups, and cleartext out of releases', () => {
    expect(manifest).toContain('allowBackup="false"');
    // React Native's Gradle plugin fills this with true for debug builds only.
    expect(manifest).toContain(
      'usesCleartextTraffic="${usesCleartextTraffic}"',
    );
    expect(appGradle).not.toContain('usesCleartextTraffic');
  });

  test('never signs a release with the debug key', () => {
    expect(appGradle.match(/signingConfigs\.debug/g)).toHaveLength(1);
    expect(appGradle).toContain('signingConfigs.findByName("release")');
  });

  test('pins the location services that the map brings', () => {
    const [, wanted] = /'googlePlayServicesLocationVersion', '(.*?)'/.exec(
      read('node_modules/react-native-maps/android/build.gradle'),
    );
    expect(read('android/build.gradle')).toContain(
      `playServicesLocationVersion = "${wanted}"`,
    );
  });

  test('makes room for the keyboard although it draws edge to edge', () => {
    expect(manifest).toContain('windowSoftInputMode="adjustResize"');
    expect(activity).toContain('WindowInsetsCompat.Type.ime()');
  });
});

describe('iOS', () => {
  test.each(['Camera', 'PhotoLibrary', 'LocationWhenInUse'])(
    'explains %s access in each of its languages',
    use => {
      const key = `NS${use}UsageDescription`;
      const {localizations} = JSON.parse(read(`${IOS}/InfoPlist.xcstrings`))
        .strings[key];
      expect(plistValue(key)).toBe(localizations.en.stringUnit.value);
      expect(Object.keys(localizations).join()).toBe('de,en,es,fr,it,nl');
    },
  );

  test('allows no cleartext beyond the local network', () => {
    expect(plistValue('NSAllowsArbitraryLoads')).toBe('false');
  });

  test('targets the version that ML Kit needs', () => {
    const [, needed] = /:ios => "(.*?)"/.exec(
      read(
        'node_modules/@react-native-ml-kit/text-recognition/RNMLKitTextRecognition.podspec',
      ),
    );
    expect(read('ios/Podfile')).toContain(`platform :ios, '${needed}'`);
    expect(
      new Set(xcodeProject.match(/(?<=DEPLOYMENT_TARGET = )[\d.]+/g)),
    ).toEqual(new Set([needed]));
  });

  test('defines every object that its project file refers to', () => {
    const ids = new Set(xcodeProject.match(/\b[0-9A-F]{24}\b/g));
    const defined = xcodeProject.match(/(?<=^\t\t)[0-9A-F]{24}\b/gm);
    expect(defined.sort()).toEqual([...ids].sort());
  });
});

describe('Firebase', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['nothing', {android: null, ios: null}],
    ['google-services.json', {ios: null}],
    ['GoogleService-Info.plist', {android: null}],
  ])('with %s present is left out of %j', (present, platforms) => {
    jest.spyOn(fs, 'existsSync').mockImplementation(f => f.endsWith(present));
    jest.isolateModules(() => {
      expect(require('../react-native.config').dependencies).toEqual({
        '@react-native-firebase/app': {platforms},
        '@react-native-firebase/crashlytics': {platforms},
      });
    });
  });

  test('comes from CocoaPods as static frameworks, beside ML Kit', () => {
    expect(read('ios/Podfile')).toMatch(
      /\$RNFirebaseDisableSPM = true[^]*use_frameworks! :linkage => :static/,
    );
  });
});
