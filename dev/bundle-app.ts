import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { MOBILE_DIRECTORY, runExpo } from './expo';

const MAX_BYTECODE_BYTES = 8_000_000;
const DEV_OR_TEST_SOURCE = /^\/(dev|test)\//;

/** These bundles are only inspected, so example settings apply unless real ones are set. */
const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? 'https://rumfa.example',
  GOOGLE_MAPS_API_KEY: process.env.GOOGLE_MAPS_API_KEY ?? 'example-key',
};

async function exportAndCheckBundle(platform: 'android' | 'ios'): Promise<void> {
  const outputDirectory = join(MOBILE_DIRECTORY, 'dist', platform);
  await runExpo(
    MOBILE_DIRECTORY,
    ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    RELEASE_ENVIRONMENT,
  );

  const metadata = JSON.parse(await readFile(join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { size } = await stat(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, 'utf8'),
  );
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of bytecode`);

  if (!sources.includes('/mobile/index.ts'))
    throw new Error('The source map paths are not relative to the repository root.');
  const forbiddenSources = sources.filter((source) => DEV_OR_TEST_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  if (size > MAX_BYTECODE_BYTES)
    throw new Error(`The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes.`);
}

await exportAndCheckBundle('android');
await exportAndCheckBundle('ios');
