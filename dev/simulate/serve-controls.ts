import { Command, CommanderError } from 'commander';
import Fastify, { type FastifyInstance } from 'fastify';

import { loadFolder } from '../load-folder';
import type { Stack } from '../stack';
import type { PhoneNetwork } from '../stand-ins/phone-network';

/** Handed to the default export of each file in `controls/`. */
export interface ControlDesk {
  program: Command;
  stack: Stack;
  network: PhoneNetwork;
  say(line: string): void;
}

/** Runs the arguments of `npm run simulate` inside the dev process, where the stand-ins live. */
export async function serveControls(
  stack: Stack,
  network: PhoneNetwork,
  port: number,
): Promise<FastifyInstance> {
  const controls = await loadFolder<(desk: ControlDesk) => void>(
    new URL('controls/', import.meta.url),
  );
  const http = Fastify();
  http.post<{ Body: string[] }>('/', async ({ body }, reply) => {
    const lines: string[] = [];
    const say = (line: string): void => void lines.push(line);
    const program = new Command('npm run simulate --')
      .exitOverride()
      .configureOutput({ writeOut: say, writeErr: say });
    for (const add of controls) add({ program, stack, network, say });
    try {
      await program.parseAsync(body, { from: 'user' });
    } catch (error) {
      const alreadySaid = error instanceof CommanderError;
      if (!alreadySaid) say(error instanceof Error ? error.message : String(error));
      if (!alreadySaid || error.exitCode !== 0) reply.status(400);
    }
    return lines.join('\n');
  });
  await http.listen({ host: '127.0.0.1', port });
  return http;
}
