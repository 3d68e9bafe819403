// What android/ and ios/ must keep in step with, since no test can build them.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { colors, fonts, gradients } from '../../src/styles/theme.js';

const at = path => new URL(`../../${path}`, import.meta.url);
const read = path => readFileSync(at(path), 'utf8');
const allIn = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, found]) => found);

const RESOURCES = 'android/app/src/main/res';
const ICON_FONTS =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const manifest = read('android/app/src/main/AndroidManifest.xml');
const plist = read('ios/Footround/Info.plist');
const xcodeProject = read('ios/Footround.xcodeproj/project.pbxproj');

test.each(Object.values(fonts))('the font %s is packaged', font => {
  expect(readdirSync(at('assets/fonts'))).toContain(`${font}.ttf`);
  expect(xcodeProject).toContain(`${font}.ttf in Resources */,`);
  expect(plist).toContain(`<string>${font}.ttf</string>`);
});

test.each(readdirSync(at(ICON_FONTS)))('iOS registers %s', file => {
  expect(plist).toContain(`<string>${file}</string>`);
});

test('iOS has the version in package.json', () => {
  const { version } = JSON.parse(read('package.json'));
  expect(allIn(xcodeProject, /MARKETING_VERSION = (.*);/g)).toEqual([
    version,
    version,
  ]);
});

test('Android has the theme’s colours', () => {
  expect(allIn(read(`${RESOURCES}/values/colors.xml`), />(#\w+)</g)).toEqual([
    colors.primary,
    gradients.signIn[0],
  ]);
});

test('Android has the icon that reminders name', () => {
  const [icon] = allIn(read('src/device/reminders.js'), /smallIcon: '(\w+)'/g);
  expect(existsSync(at(`${RESOURCES}/drawable-xhdpi/${icon}.png`))).toBe(true);
});

test('the store is kept out of backups', () => {
  const [folder] = allIn(read('src/device/database.js'), /location = '(\w+)'/g);
  expect(read('ios/Footround/AppDelegate.swift')).toContain(`["${folder}",`);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules=');
});

test('a release allows no clear text', () => {
  expect(allIn(plist, /<key>NSAllows\w+<\/key>\s*<(\w+)/g)).toEqual([
    'false',
    'false',
  ]);
  expect(manifest).toMatch(/usesCleartextTraffic="\$\{usesCleartextTraffic}"/);
});

test('the docs list each permission that Android asks for', () => {
  expect(
    allIn(read('docs/phone-build.md'), /^\| `(?!FOOTROUND)([A-Z_]+)`/gm),
  ).toEqual(allIn(manifest, /"android\.permission\.(\w+)" \/>/g));
});
