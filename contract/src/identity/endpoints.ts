import { z } from 'zod';

import { contactSchema } from '../core/contact';
import { defineEndpoints } from '../core/endpoint';
import { acknowledged, id } from '../core/fields';
import { codeAnswer, personName, userSchema } from './schemas';

export const identityEndpoints = defineEndpoints({
  signInOptions: {
    method: 'GET',
    path: '/auth/options',
    access: 'public',
    summary: 'Tell whether this server can send codes by SMS',
    response: z.object({ sms: z.boolean() }),
  },
  codeRequest: {
    method: 'POST',
    path: '/auth/otp/request',
    access: 'public',
    summary: 'Send a one-time code to a phone or an e-mail address',
    body: contactSchema,
    response: z.object({ challengeId: id }),
  },
  codeResend: {
    method: 'POST',
    path: '/auth/otp/resend',
    access: 'public',
    summary: 'Send another code; those already sent stay good',
    body: z.object({ challengeId: id }),
    response: z.object({ challengeId: id }),
  },
  codeVerify: {
    method: 'POST',
    path: '/auth/otp/verify',
    access: 'public',
    summary: 'Exchange a code for a session token',
    body: codeAnswer,
    response: z.object({ token: z.string(), user: userSchema }),
  },
  codeConfirm: {
    method: 'POST',
    path: '/auth/otp/confirm',
    access: 'user',
    summary: "Confirm this session with a new code sent to the user's own phone or e-mail address",
    body: codeAnswer,
    response: acknowledged,
  },
  sessionEnd: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    summary: "End this session, or all of the user's sessions",
    body: z.object({ everywhere: z.boolean().default(false) }),
    response: acknowledged,
  },
  userRename: {
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: "Change the user's name",
    body: z.object({ name: personName }),
    response: userSchema,
  },
});
