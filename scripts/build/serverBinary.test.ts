import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { cacheDirectory, runGo } from '../lib/commands.ts';

const binaryPath = path.join(cacheDirectory, 'build/server');
await runGo(['build', '-o', binaryPath, './cmd/server']);
const binary = readFileSync(binaryPath);

await test('the production server holds no package from server/dev', () => {
  assert.ok(binary.includes('klover/server/internal/'));
  assert.ok(!binary.includes('klover/server/dev'));
});

await test('the production server does not hold the dev platform key', () => {
  assert.ok(!binary.includes('dev-platform-key'));
});
