import { identityEndpoints as endpoints } from '@rumfa/contract/identity/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { transact } from '../../platform/runtime';
import { checkCode } from './check-code';
import { resendCode, sendCode } from './send-code';
import { confirmSession, endSessions, startSession } from './sessions';
import { changeUser } from './users';

export const identity: Module = {
  routes: [
    route(endpoints.signInOptions, (_, { ports }) => ({ sms: Boolean(ports.sms) })),
    route(endpoints.codeRequest, async ({ body, request }, runtime) => ({
      challengeId: await sendCode(runtime, body, request.ip),
    })),
    route(endpoints.codeResend, async ({ body, request }, runtime) => ({
      challengeId: await resendCode(runtime, body.challengeId, request.ip),
    })),
    route(endpoints.codeVerify, async ({ body }, runtime) => {
      const contact = await checkCode(runtime, body);
      return transact(runtime, (tx) => startSession(tx, contact));
    }),
    route(endpoints.codeConfirm, async ({ caller, body }, runtime) => {
      await confirmSession(runtime, caller, await checkCode(runtime, body));
      return OK;
    }),
    changeRoute(endpoints.sessionEnd, async ({ caller, body }, tx) => {
      await endSessions(tx, caller, body.everywhere);
      return OK;
    }),
    changeRoute(endpoints.userRename, ({ caller, body }, tx) =>
      changeUser(tx, caller.userId, body),
    ),
  ],
};
