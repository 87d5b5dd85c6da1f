import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from 'vitest';

function listNativeModules(cwd, platform) {
  const runAutolinking = (command) =>
    JSON.parse(
      execFileSync(
        path.resolve('node_modules/.bin/expo-modules-autolinking'),
        [command, '--platform', platform, '--json'],
        { cwd },
      ),
    );
  return [
    ...runAutolinking('resolve').modules.map((module) => module.packageName),
    ...Object.keys(runAutolinking('react-native-config').dependencies),
  ].sort();
}

it.each(['android', 'ios'])(
  'links the same native modules into the %s development build as into the release',
  (platform) => {
    const releaseModules = listNativeModules('.', platform);
    expect(releaseModules).toContain('react-native-pdf');
    expect(listNativeModules('dev', platform)).toEqual(releaseModules);
  },
);
