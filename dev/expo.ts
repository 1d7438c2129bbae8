import { fileURLToPath } from 'node:url';

import { execa, type ResultPromise } from 'execa';

export const PREVIEW_FOLDER = fileURLToPath(new URL('preview', import.meta.url));
export const PREVIEW_EXPORT = fileURLToPath(new URL('preview/dist', import.meta.url));

/** Runs Expo's command line without its calls to Expo's servers. */
export function expo(cwd: string, args: string[], env: Record<string, string> = {}): ResultPromise {
  return execa('expo', args, {
    cwd,
    preferLocal: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...env },
  });
}

export async function exportPreview(): Promise<void> {
  await expo(PREVIEW_FOLDER, ['export', '--platform', 'web', '--output-dir', PREVIEW_EXPORT], {
    NODE_ENV: 'production',
  });
}
