import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { createTemporaryDirectory, runExpo } from './runExpo';

const MAX_BYTECODE_BYTES = 5_500_000;

function exportBundles(options: string[]): string {
  const outputDirectory = createTemporaryDirectory();
  runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', outputDirectory, ...options]);
  return outputDirectory;
}

function getBundlePath(outputDirectory: string, platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

// A source map takes the debug information out of the bytecode, so the size is measured without one.
const bytecodeDirectory = exportBundles([]);
const sourceMapDirectory = exportBundles(['--source-maps']);

for (const platform of ['ios', 'android']) {
  describe(`${platform} bundle`, () => {
    const sourceMapPath = `${getBundlePath(sourceMapDirectory, platform)}.map`;
    const sources: string[] = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;

    test('contains the production entry and the Bluetooth adapter', () => {
      assert.ok(sources.includes('/index.tsx'));
      assert.ok(sources.includes('/src/platform/bluetooth/bleScooterLink.ts'));
    });

    test('contains no development or test code', () => {
      const forbiddenPattern = /^\/(dev|test|e2e|bench)\/|\.test\.tsx?$/;
      const forbiddenSources = sources.filter((source) => forbiddenPattern.test(source));
      assert.deepEqual(forbiddenSources, []);
    });

    test(`has at most ${MAX_BYTECODE_BYTES} bytes of bytecode`, (context) => {
      const bundlePath = getBundlePath(bytecodeDirectory, platform);
      const { size } = statSync(bundlePath);
      context.diagnostic(`${size} bytes`);
      assert.equal(path.extname(bundlePath), '.hbc');
      assert.ok(size <= MAX_BYTECODE_BYTES, `The bundle has ${size} bytes`);
    });
  });
}
