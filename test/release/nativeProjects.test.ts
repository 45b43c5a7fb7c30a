import { readdirSync } from 'node:fs';
import path from 'node:path';
import appJson from '../../app.json';
import packageJson from '../../package.json';
import {
  findMatches,
  PROJECT_DIRECTORY,
  readProjectFile,
  readPropertyList,
} from './projectFiles';

const xcodeProject = readProjectFile('ios/PureThird.xcodeproj/project.pbxproj');

function listFileNames(relativeDirectory: string, extension: string) {
  return readdirSync(path.join(PROJECT_DIRECTORY, relativeDirectory)).filter(
    fileName => fileName.endsWith(extension),
  );
}

test("both projects have package.json's version", () => {
  const versions = [
    ...findMatches(
      readProjectFile('android/app/build.gradle'),
      /versionName = "(.+)"/g,
    ),
    ...findMatches(xcodeProject, /MARKETING_VERSION = (.+);/g),
  ];

  expect(versions).toEqual(Array(3).fill(packageJson.version));
});

test.each([
  [
    'android/app/src/main/java/app/purethird/MainActivity.kt',
    /getMainComponentName\(\): String = "(\w+)"/g,
  ],
  ['ios/PureThird/AppDelegate.swift', /withModuleName: "(\w+)"/g],
])('%s starts the registered component', (filePath, namePattern) => {
  expect(findMatches(readProjectFile(filePath), namePattern)).toEqual([
    appJson.name,
  ]);
});

test('iOS registers every font, including the icon font', () => {
  const expectedFonts = [
    'assets/fonts',
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  ].flatMap(directory => listFileNames(directory, '.ttf'));

  const { UIAppFonts } = readPropertyList('ios/PureThird/Info.plist');

  expect(new Set(UIAppFonts)).toEqual(new Set(expectedFonts));
});

test("iOS copies each of the app's fonts", () => {
  expect(findMatches(xcodeProject, /(\S+\.ttf) in Resources \*\/,/g)).toEqual(
    listFileNames('assets/fonts', '.ttf'),
  );
});

test('Android compiles every source file of the Turbo Module', () => {
  const cmakeLists = readProjectFile('android/app/src/main/jni/CMakeLists.txt');

  expect(findMatches(cmakeLists, /MODULE_SOURCE_DIRECTORY}\/(\S+)"/g)).toEqual(
    listFileNames('native/cpp', '.cpp'),
  );
});

test('iOS defines the module provider that codegenConfig names', () => {
  const className =
    packageJson.codegenConfig.ios.modulesProvider.NativeNoteDetector;

  expect(readProjectFile(`native/ios/${className}.mm`)).toContain(
    `@implementation ${className}`,
  );
});
