// Exports the production iOS and Android Hermes bundles and checks their size and sources.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|server|benchmarks|scripts)\/|\/node_modules\/(maplibre-gl|react-native-web)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.nordet.example' },
    },
  );
}

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(fileName, `${directory} has no Hermes bundle`);
  const bundlePath = join(directory, fileName);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  assert(
    sources.includes('/ui/today/TodayScreen.tsx'),
    `${bundlePath}.map does not list the app's sources`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );

  const byteCount = statSync(bundlePath).size;
  assert(
    byteCount <= MAX_BUNDLE_BYTES,
    `${bundlePath} has ${byteCount} bytes, over MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB from ${sources.length} production sources`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
