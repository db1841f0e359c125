import { execFileSync } from 'node:child_process';

import withBackupExclusion from './withBackupExclusion';

const readTemplate = () =>
  execFileSync('tar', [
    '-xzOf',
    require.resolve('expo/package.json').replace('package.json', 'template.tgz'),
    'package/ios/HelloWorld/AppDelegate.swift',
  ]).toString();

test("the exclusion runs at launch in Expo's AppDelegate, before React Native starts", async () => {
  const { mods } = withBackupExclusion({});
  const { modResults } = await mods.ios.appDelegate({
    modRequest: {},
    modResults: { contents: readTemplate() },
  });
  expect(modResults.contents).toMatch(
    /didFinishLaunchingWithOptions.*"regions".*isExcludedFromBackup = true.*startReactNative/s,
  );
});
