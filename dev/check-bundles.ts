/** Exports the production app for Android and iOS, and fails if it holds development code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const API_URL = 'https://pegboard.example';
const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e|benchmarks|node_modules\/react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}

function readOutput(fileName: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8');
}

function exportBundles(): void {
  const options = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  execFileSync('npm', ['run', '-s', 'expo', '--', 'export', ...options], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
    stdio: 'inherit',
  });
}

exportBundles();
const { fileMetadata }: ExportMetadata = JSON.parse(readOutput('metadata.json'));
for (const platform of ['android', 'ios'] as const) {
  const { bundle } = fileMetadata[platform];
  assert(readOutput(bundle).includes(API_URL), `The ${platform} bundle lacks EXPO_PUBLIC_API_URL`);

  const { sources }: { sources: string[] } = JSON.parse(readOutput(`${bundle}.map`));
  assert(sources.includes('/src/root.tsx'), `The ${platform} source map lacks /src/root.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
