import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { readText } from './readFiles';
import { runCheck } from './runCheck';
import { runExpoTool } from './runExpoTool';

const MAX_BYTECODE_BYTE_COUNT = 6_500_000;

/** Source map paths start with a slash at the project root. */
const TOOLING_MODULE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function formatByteCount(byteCount: number): string {
  return byteCount.toLocaleString('en-US');
}

function checkBundle(platformName: string, bundlePath: string): void {
  runCheck(`${platformName}: the bundle has no dev/, test/, e2e/ or bench/ module`, () => {
    const { sources }: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));
    assert.ok(sources.includes('/index.ts'), 'The source map does not list /index.ts');
    assert.deepEqual(
      sources.filter((source) => TOOLING_MODULE_PATTERN.test(source)),
      [],
    );
  });

  const { size } = statSync(bundlePath);
  const sizeText = `${formatByteCount(size)} of at most ${formatByteCount(MAX_BYTECODE_BYTE_COUNT)}`;
  runCheck(`${platformName}: the Hermes bytecode has ${sizeText} bytes`, () => {
    assert.equal(path.extname(bundlePath), '.hbc');
    assert.ok(size <= MAX_BYTECODE_BYTE_COUNT, 'The bundle exceeds MAX_BYTECODE_BYTE_COUNT');
  });
}

/** Exports the production entry for both platforms into outputDirectory. */
export function checkBundles(outputDirectory: string): void {
  // Both release builds write source maps, which changes the size: see withIosSourceMap.ts.
  runExpoTool(['expo', 'export', '--source-maps', '--output-dir', outputDirectory], '.');
  const { fileMetadata }: ExportMetadata = JSON.parse(readText(outputDirectory, 'metadata.json'));
  checkBundle('iOS', path.join(outputDirectory, fileMetadata.ios.bundle));
  checkBundle('Android', path.join(outputDirectory, fileMetadata.android.bundle));
}
