import { Argument } from 'commander';

import type { Outage } from '../../stand-ins/outage';
import type { Signal } from '../../stand-ins/phone-network';
import type { ControlDesk } from '../serve-controls';

export default function addNetworkControls({ program, stack, network, say }: ControlDesk): void {
  program
    .command('network')
    .description('cut the preview off from the API, cut only its socket, or reconnect it')
    .addArgument(new Argument('<signal>').choices(['offline', 'no-socket', 'online']))
    .action((signal: Signal) => {
      network.setSignal(signal);
      say(`The preview's network is now: ${signal}.`);
    });

  program
    .command('paystack')
    .description('take Paystack down, make it lose calls, or bring it back')
    .addArgument(new Argument('<state>').choices(['down', 'lose-requests', 'lose-answers', 'up']))
    .action((state: Outage | 'up') => {
      stack.paystack.outage = state === 'up' ? 'none' : state;
      say(`Paystack is now: ${state}.`);
    });
}
