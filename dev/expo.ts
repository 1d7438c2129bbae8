import { fileURLToPath } from 'node:url';

import { execa, type ResultPromise } from 'execa';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../mobile', import.meta.url));
export const PREVIEW_DIRECTORY = fileURLToPath(new URL('preview', import.meta.url));
export const PREVIEW_EXPORT_DIRECTORY = fileURLToPath(new URL('preview/dist', import.meta.url));

/** Runs the Expo CLI in `cwd`, with its calls to Expo's servers disabled. */
export function runExpo(
  cwd: string,
  args: string[],
  env: Record<string, string> = {},
): ResultPromise {
  return execa('expo', args, {
    cwd,
    preferLocal: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...env },
  });
}

export async function exportPreview(): Promise<void> {
  await runExpo(
    PREVIEW_DIRECTORY,
    ['export', '--platform', 'web', '--output-dir', PREVIEW_EXPORT_DIRECTORY],
    { NODE_ENV: 'production' },
  );
}
