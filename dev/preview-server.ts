import { setTimeout as delay } from 'node:timers/promises';

import { PREVIEW_DIRECTORY, runExpo } from './expo';
import { findFreePort } from './free-port';
import { localUrl } from './local-settings';

const POLL_INTERVAL_MS = 250;

interface PreviewServer {
  url: string;
  /** Resolves when Metro has built the app, or has exited. */
  bundled: Promise<unknown>;
  exited: Promise<unknown>;
  stopServer(): void;
}

/** Starts Metro and requests the bundle at once, so that it builds while sample data loads. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const port = await findFreePort();
  const url = localUrl(port);
  const metro = runExpo(PREVIEW_DIRECTORY, ['start', '--web', '--port', String(port)]);

  async function fetchWhenReady(path: string): Promise<string> {
    while (metro.exitCode === null && metro.signalCode === null) {
      const body = await fetch(url + path)
        .then((response) => response.text())
        .catch(() => null);
      if (body !== null) return body;
      await delay(POLL_INTERVAL_MS);
    }
    return '';
  }

  async function buildBundle(): Promise<void> {
    const bundlePath = /<script src="([^"]+)"/.exec(await fetchWhenReady('/'))?.[1];
    if (bundlePath) await fetchWhenReady(bundlePath);
  }

  return {
    url,
    bundled: buildBundle(),
    exited: metro.catch(() => null),
    stopServer: () => metro.kill(),
  };
}
