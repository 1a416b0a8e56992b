import fs from 'node:fs';
import path from 'node:path';
import { PBXBuildFile, PBXFileReference, XcodeProject } from '@bacons/xcode';
import sharp from 'sharp';
import { name as appName } from '../../../app.json';
import { ROOT_DIRECTORY } from './commands';

const project = XcodeProject.open(
  resolveIosPath('Kitwarden.xcodeproj/project.pbxproj'),
);
const target = project.rootObject.getMainAppTarget()!;
const infoPlist = readIosFile('Kitwarden/Info.plist');

function resolveIosPath(relativePath: string) {
  return path.join(ROOT_DIRECTORY, 'ios', relativePath);
}

function readIosFile(relativePath: string) {
  return fs.readFileSync(resolveIosPath(relativePath), 'utf8');
}

function listFileNames(directory: string, extension: string) {
  return fs
    .readdirSync(resolveIosPath(directory))
    .filter(name => name.endsWith(extension));
}

function getBuildFileNames(buildFiles: PBXBuildFile[]) {
  return buildFiles.map(buildFile => buildFile.props.fileRef?.getDisplayName());
}

test('refers only to files that exist', () => {
  const missingPaths = [...project.values()]
    .filter(object => PBXFileReference.is(object))
    .filter(({ props }) => props.sourceTree === '<group>')
    .map(({ props }) => props.path!)
    // `pod install` generates these.
    .filter(filePath => !filePath.startsWith('Target Support Files/'))
    .filter(filePath => !fs.existsSync(resolveIosPath(filePath)));

  expect(missingPaths).toEqual([]);
});

test('compiles every Swift file', () => {
  const { files } = target.getSourcesBuildPhase().props;

  expect(getBuildFileNames(files).sort()).toEqual(
    listFileNames('Kitwarden', '.swift'),
  );
});

test.each([
  'Images.xcassets',
  'InfoPlist.strings',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
  ...listFileNames('../app/assets/fonts', '.ttf'),
])('copies %s into the app', fileName => {
  const { files } = target.getResourcesBuildPhase().props;

  expect(getBuildFileNames(files)).toContain(fileName);
});

test.each([
  'FontAwesome6_Solid.ttf',
  ...listFileNames('../app/assets/fonts', '.ttf'),
])('registers the font %s', fileName => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test('runs the API URL check as a build phase', () => {
  expect(target.props.buildPhases.map(phase => phase.props)).toContainEqual(
    expect.objectContaining({
      shellScript: expect.stringContaining('check-api-url.sh'),
    }),
  );
});

test('starts the component that index.js registers', () => {
  expect(readIosFile('Kitwarden/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test.each(['en', 'hu'])('has every permission text in "%s"', language => {
  const permissionKey = /NS\w+UsageDescription/g;
  const translations = readIosFile(
    `Kitwarden/${language}.lproj/InfoPlist.strings`,
  );

  expect(translations.match(permissionKey)!.sort()).toEqual(
    infoPlist.match(permissionKey)!.sort(),
  );
});

test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])(
  '%s lists exactly the images in its directory',
  imageSet => {
    const directory = `Kitwarden/Images.xcassets/${imageSet}`;
    const images: { filename: string }[] = JSON.parse(
      readIosFile(`${directory}/Contents.json`),
    ).images;

    expect(images.map(image => image.filename).sort()).toEqual(
      listFileNames(directory, '.png'),
    );
  },
);

test('has the opaque 1,024 px icon that the App Store requires', async () => {
  const iconPath = resolveIosPath(
    'Kitwarden/Images.xcassets/AppIcon.appiconset/light.png',
  );

  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
