import { DAY_MINUTES, formatLagos } from '@rumfa/contract/core/lagos-time';

import type { ControlDesk } from '../serve-controls';

const MINUTES_IN: Record<string, number> = { m: 1, h: 60, d: DAY_MINUTES };

export default function addClockControl({ program, stack, say }: ControlDesk): void {
  program
    .command('clock')
    .description("move the server's clock forward")
    .argument('[span]', 'such as 10m, 24h or 3d', '0m')
    .action(async (span: string) => {
      const [, amount, unit = ''] = /^\+?(\d+)([mhd])$/.exec(span) ?? [];
      const unitMinutes = MINUTES_IN[unit];
      if (!unitMinutes) throw new Error('Give a span such as 10m, 24h or 3d.');
      await stack.passTime(Number(amount) * unitMinutes);
      say(`It is now ${formatLagos(stack.clock.now(), 'dddd D MMMM, HH:mm')} in Lagos.`);
    });
}
