import assert from 'node:assert/strict';
import { accessSync } from 'node:fs';
import path from 'node:path';

import range from 'lodash/range';

import { listSubmergedCoins } from '@/theme/jarGeometry';

import {
  listSwiftSyntaxErrors,
  readSwiftFieldTypes,
  readTypeScriptFieldTypes,
} from './parseSource';
import { listFiles, readText } from './readFiles';
import { runCheck } from './runCheck';

function listJarImageNames(watchDirectory: string): string[] {
  const literalNames = readText(watchDirectory, 'JarView.swift').match(/(?<=Image\(")\w+(?=")/g);
  assert.ok(literalNames, 'JarView.swift names no image');
  const coinNames = range(0, 101)
    .map((percent) => listSubmergedCoins(percent).length)
    .filter((coinCount) => coinCount > 0)
    .map((coinCount) => `JarCoins${coinCount}`);
  return [...literalNames, ...coinNames];
}

export function checkWatchApp(projectRoot: string): void {
  const watchDirectory = path.join(projectRoot, 'targets/watch');

  for (const directory of ['targets', 'modules']) {
    runCheck(`Watch: the Swift in ${directory}/ has no syntax error`, () => {
      const swiftPaths = listFiles(directory, '.swift');
      assert.notEqual(swiftPaths.length, 0);
      assert.deepEqual(swiftPaths.flatMap(listSwiftSyntaxErrors), []);
    });
  }

  runCheck('Watch: the Swift payload has the fields and types of the TypeScript payload', () => {
    const expectedTypes = readTypeScriptFieldTypes('src/widgets/watch/WatchPayload.ts');
    assert.notDeepEqual(expectedTypes, {});
    assert.deepEqual(readSwiftFieldTypes('targets/watch/WatchPayload.swift'), expectedTypes);
  });

  // @bacons/apple-targets only warns when it cannot generate an image.
  runCheck('Watch: the asset catalog has the icon and every image of the jar', () => {
    const catalogDirectory = path.join(watchDirectory, 'Assets.xcassets');
    accessSync(path.join(catalogDirectory, 'AppIcon.appiconset/Contents.json'));
    for (const name of listJarImageNames(watchDirectory)) {
      accessSync(path.join(catalogDirectory, `${name}.imageset/2x.png`));
    }
  });
}
