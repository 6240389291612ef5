import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './runExpoTool';

const INPUT_PATHS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets',
  'modules',
  'plugins',
  'src',
  'targets',
];

/** Output of an earlier prebuild in targets/, which would hide a failure to generate it again. */
const GENERATED_PATH_PATTERN = /\.(xcassets|xcstrings)$/;

/** Prebuilds a copy of the app in projectRoot, because prebuild writes into the project. */
export function prebuildProject(projectRoot: string): void {
  for (const inputPath of INPUT_PATHS) {
    cpSync(inputPath, path.join(projectRoot, inputPath), {
      recursive: true,
      filter: (sourcePath) => !GENERATED_PATH_PATTERN.test(sourcePath),
    });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'));
  runExpoTool(['expo', 'prebuild', '--no-install'], projectRoot);
}
