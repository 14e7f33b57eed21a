import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { createTemporaryDirectory, runExpo } from './runExpo';

const MAX_BYTECODE_BYTES = 5_500_000;

const outputDirectory = createTemporaryDirectory();
runExpo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory]);

function readJson<T>(relativePath: string): T {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

type ExportMetadata = { fileMetadata: Record<'ios' | 'android', { bundle: string }> };

for (const platform of ['ios', 'android'] as const) {
  const { bundle } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);

  describe(`${platform} bundle`, () => {
    it('contains the production entry and the Bluetooth adapter', () => {
      assert.ok(sources.includes('/index.tsx'));
      assert.ok(sources.includes('/src/platform/bluetooth/bleScooterLink.ts'));
    });

    it('contains no development or test code', () => {
      const forbiddenPattern = /^\/(dev|test|e2e|bench)\/|\.test\.tsx?$/;
      const forbiddenSources = sources.filter((source) => forbiddenPattern.test(source));
      assert.deepEqual(forbiddenSources, []);
    });

    it(`has at most ${MAX_BYTECODE_BYTES} bytes of bytecode`, (context) => {
      const { size } = statSync(path.join(outputDirectory, bundle));
      context.diagnostic(`${size} bytes`);
      assert.match(bundle, /\.hbc$/);
      assert.ok(size <= MAX_BYTECODE_BYTES, `${bundle} has ${size} bytes`);
    });
  });
}
