import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

/** Relative to the repository root, from which every test command runs. */
const APP_DIRECTORY = 'mobile/app';

export type Login =
  'signedOut' | 'unnamed' | 'invitee' | 'founder' | 'restaurant' | 'salon' | 'stall';

export interface Route {
  /** The path without groups, such as `/orders/[orderId]`. */
  pattern: string;
  /** The user whose sample data fills the route. */
  login: Login;
}

/** The first matching prefix applies. */
const LOGINS_BY_PREFIX: [prefix: string, login: Login][] = [
  ['/auth/name', 'unnamed'],
  ['/auth/invitation', 'invitee'],
  ['/auth/business', 'founder'],
  ['/auth', 'signedOut'],
  ['/bookings', 'salon'],
  ['/services', 'salon'],
  ['/payouts/[payoutId]', 'stall'],
  ['/', 'restaurant'],
];

function createRoute(filePath: string): Route {
  const segments = filePath
    .replace(/\.tsx$/, '')
    .split(sep)
    .filter((segment) => segment !== 'index' && !segment.startsWith('('));
  const pattern = `/${segments.join('/')}`;
  const [, login] = LOGINS_BY_PREFIX.find(([prefix]) => pattern.startsWith(prefix))!;
  return { pattern, login };
}

/** Every route of the app. It is read from the route files, so a new route is included at once. */
export const ROUTES = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map(createRoute)
  .sort((first, second) => first.pattern.localeCompare(second.pattern));

export const SIGNED_IN_ROUTES = ROUTES.filter(({ pattern }) => !pattern.startsWith('/auth'));

/** Replaces each `[name]` in `pattern` with the result of `getParameter(name)`. */
export function fillPattern(pattern: string, getParameter: (name: string) => string): string {
  return pattern.replace(/\[(\w+)\]/g, (_match, name) => getParameter(name));
}
