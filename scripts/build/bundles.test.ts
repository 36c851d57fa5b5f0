import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { cacheDirectory, runExpo } from '../lib/commands.ts';
import { releaseEnvironment } from './settings.ts';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
}

const maxSizeBytes = 7_000_000;
const hermesMagicNumber = 'c61fbc03c103191f';
const buildDirectory = path.join(cacheDirectory, 'build');

function readJson<T>(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8')) as T;
}

/** Exports a project for both platforms, and returns a function that reads one platform's files. */
async function exportProject(projectDirectory: string, name: string) {
  const outputDirectory = path.join(buildDirectory, name);
  mkdirSync(buildDirectory, { recursive: true });
  await runExpo(
    projectDirectory,
    // As in the native release builds, the source map takes the bytecode's debug information.
    ['export', '--output-dir', outputDirectory, '--source-maps'],
    // Metro caches inlined settings in TMPDIR. A real release must not get the placeholders.
    { ...releaseEnvironment, TMPDIR: buildDirectory },
  );
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));

  return (platform: Platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const bundlePath = path.join(outputDirectory, bundle);
    const assetPaths = new Set(assets.map((asset) => path.join(outputDirectory, asset.path)));
    return {
      bytecode: readFileSync(bundlePath),
      sources: readJson<{ sources: string[] }>(`${bundlePath}.map`).sources,
      assetBytes: [...assetPaths].reduce((sum, assetPath) => sum + statSync(assetPath).size, 0),
    };
  };
}

function selectDevSources(sources: string[]) {
  return sources.filter(
    (source) => !source.includes('node_modules/') && /(^|\/)(dev|e2e|fakes|testing)\//.test(source),
  );
}

function formatMegabytes(byteCount: number) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

const readProduction = await exportProject('.', 'production');
const readDevPhone = await exportProject('dev/phone', 'dev-phone');

for (const platform of ['ios', 'android'] as const) {
  const { bytecode, sources, assetBytes } = readProduction(platform);

  await test(`${platform}: the production bundle is Hermes bytecode`, () => {
    assert.equal(bytecode.subarray(0, 8).toString('hex'), hermesMagicNumber);
  });

  await test(`${platform}: the production bundle holds no dev or test module`, () => {
    assert.ok(sources.some((source) => source.endsWith('src/App.tsx')));
    assert.deepEqual(selectDevSources(sources), []);
  });

  await test(`${platform}: bytecode and assets are at most 7 MB`, (context) => {
    const sizeBytes = bytecode.length + assetBytes;
    context.diagnostic(
      `${formatMegabytes(sizeBytes)}: ${formatMegabytes(bytecode.length)} of bytecode, ` +
        `${formatMegabytes(assetBytes)} of assets`,
    );
    assert.ok(sizeBytes <= maxSizeBytes, `${sizeBytes} bytes is over ${maxSizeBytes}`);
  });

  await test(`${platform}: dev/phone builds with its fakes`, () => {
    assert.notDeepEqual(selectDevSources(readDevPhone(platform).sources), []);
  });
}

await test('a production export fails without the API URL', async () => {
  await assert.rejects(
    runExpo('.', ['export', '--output-dir', path.join(buildDirectory, 'unconfigured')], {
      ...releaseEnvironment,
      EXPO_PUBLIC_API_URL: '',
    }),
    /EXPO_PUBLIC_API_URL is required/,
  );
});
