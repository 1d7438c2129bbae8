import { createServer, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import { createProxyServer } from 'http-proxy-3';
import sirv from 'sirv';

import { localUrl } from '../local-settings';
import { listenLocally } from './listen';

const API_PREFIX = '/api';

/** `no-socket` lets REST through and nothing live, as some carriers' proxies do. */
export type Signal = 'online' | 'no-socket' | 'offline';

export interface PhoneNetwork {
  url: string;
  setSignal(signal: Signal): void;
  stop(): Promise<unknown>;
}

interface Options {
  apiUrl: string;
  /** Where the preview comes from: Metro's address, or the directory of an export. */
  app: { url: string } | { directory: string };
  port?: number;
}

/** Plays the mobile network: it serves the preview, and carries its calls to the API or cuts them. */
export async function startPhoneNetwork({ apiUrl, app, port }: Options): Promise<PhoneNetwork> {
  const proxy = createProxyServer().on('error', (_, request) => request.socket.destroy());
  const exported = 'directory' in app ? sirv(app.directory, { single: true, etag: true }) : null;
  const appUrl = 'url' in app ? app.url : undefined;
  const tunnels = new Map<Duplex, 'api' | 'app'>();
  let signal: Signal = 'online';

  function takeApiPath(request: IncomingMessage): boolean {
    if (!request.url?.startsWith(`${API_PREFIX}/`)) return false;
    request.url = request.url.slice(API_PREFIX.length);
    return true;
  }

  const server = createServer((request, response) => {
    if (!takeApiPath(request)) {
      if (exported) exported(request, response);
      else proxy.web(request, response, { target: appUrl });
    } else if (signal === 'offline') request.socket.destroy();
    else proxy.web(request, response, { target: apiUrl });
  });
  server.on('upgrade', (request, socket, head) => {
    const toApi = takeApiPath(request);
    if (toApi ? signal !== 'online' : !appUrl) return void socket.destroy();
    tunnels.set(socket, toApi ? 'api' : 'app');
    socket.on('close', () => tunnels.delete(socket));
    proxy.ws(request, socket, head, { target: toApi ? apiUrl : appUrl });
  });

  return {
    url: localUrl(await listenLocally(server, port)),
    setSignal(next) {
      signal = next;
      for (const [socket, to] of tunnels) if (to === 'api' && signal !== 'online') socket.destroy();
    },
    stop() {
      for (const socket of tunnels.keys()) socket.destroy();
      const closed = new Promise((done) => server.close(done));
      server.closeAllConnections();
      return closed;
    },
  };
}
