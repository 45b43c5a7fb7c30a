import { existsSync } from 'node:fs';
import path from 'node:path';
import packageLock from '../../package-lock.json';
import packageJson from '../../package.json';
import {
  findMatches,
  PROJECT_DIRECTORY,
  readProjectFile,
  readPropertyList,
} from './projectFiles';

const ONNX_RUNTIME_VERSION = '1.24.2';
const RECORDER_DIRECTORY = 'node_modules/react-native-audio-record';

const mainManifest = readProjectFile(
  'android/app/src/main/AndroidManifest.xml',
);
const infoPlist = readPropertyList('ios/PureThird/Info.plist');

function listPermissions(manifest: string) {
  return findMatches(manifest, /<uses-permission[^>]*android:name="([^"]+)"/g);
}

describe('permissions', () => {
  test('the Android app and its libraries request only the microphone', () => {
    const libraryManifests = Object.keys(packageJson.dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(file => existsSync(path.join(PROJECT_DIRECTORY, file)))
      .map(readProjectFile);

    const permissions = [mainManifest, ...libraryManifests].flatMap(
      listPermissions,
    );

    expect(new Set(permissions)).toEqual(
      new Set(['android.permission.RECORD_AUDIO']),
    );
  });

  test('an Android release removes INTERNET from the merged manifest', () => {
    expect(
      readProjectFile('android/app/src/release/AndroidManifest.xml'),
    ).toMatch(/"android.permission.INTERNET"\s+tools:node="remove"/);
  });

  test('the iOS app requests only the microphone', () => {
    const usageKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual(['NSMicrophoneUsageDescription']);
  });

  test('the iOS app cannot capture in the background', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('the iOS privacy manifest declares no tracking or collection', () => {
    expect(
      readPropertyList('ios/PureThird/PrivacyInfo.xcprivacy'),
    ).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('backup', () => {
  test('is off on Android', () => {
    expect(mainManifest).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    "Android's %s excludes all internal storage",
    sectionName => {
      const [rulesName] = findMatches(
        mainManifest,
        /android:dataExtractionRules="@xml\/(\w+)"/g,
      );
      const [section] = findMatches(
        readProjectFile(`android/app/src/main/res/xml/${rulesName}.xml`),
        new RegExp(`<${sectionName}>(.*)</${sectionName}>`, 'gs'),
      );

      expect(
        findMatches(section, /<exclude domain="(\w+)" path="\."/g),
      ).toEqual(['root', 'file', 'database', 'sharedpref']);
    },
  );

  // On iOS the exclusion is in async-storage's prebuilt framework. Before
  // upgrading, check that its DatabaseFiles.apple.kt still sets NSURLIsExcludedFromBackupKey.
  test('async-storage is a version that excludes its database on iOS', () => {
    expect(
      packageJson.dependencies['@react-native-async-storage/async-storage'],
    ).toBe('3.2.1');
  });
});

describe('the installed recorder', () => {
  test.each([
    [
      'Android',
      'android/src/main/java/com/goodatlas/audiorecord/RNAudioRecordModule.java',
      /java\.n?io|getFilesDir|getCacheDir|openFileOutput/,
    ],
    [
      'iOS',
      'ios/RNAudioRecord.m',
      /AudioFile|AVAudioRecorder|NSFile|NSSearchPath|writeTo/,
    ],
  ])('uses no file API on %s', (_platform, sourcePath, fileApiPattern) => {
    expect(readProjectFile(`${RECORDER_DIRECTORY}/${sourcePath}`)).not.toMatch(
      fileApiPattern,
    );
  });
});

describe('ONNX Runtime', () => {
  test.each([
    ['android/app/build.gradle', /onnxruntime-android:([^@"]+)/g],
    ['native/NativeNoteDetector.podspec', /'onnxruntime-c', '([^']+)'/g],
    ['native/test/run.sh', /libonnxruntime\.so\.([\d.]+)/g],
  ])('is pinned in %s', (filePath, versionPattern) => {
    expect(findMatches(readProjectFile(filePath), versionPattern)).toEqual([
      ONNX_RUNTIME_VERSION,
    ]);
  });

  test('is pinned in every npm package', () => {
    const versions = Object.entries(packageLock.packages)
      .filter(([location]) =>
        /node_modules\/onnxruntime-[\w-]+$/.test(location),
      )
      .map(([, { version }]) => version);

    expect(new Set(versions)).toEqual(new Set([ONNX_RUNTIME_VERSION]));
  });
});
