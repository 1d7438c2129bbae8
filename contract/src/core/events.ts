import { z } from 'zod';

import type { RefusalBody } from './refusal';
import type { Permission } from './roles';

/** A socket event sent by the server. It may be lost or late, so listeners refetch. */
export interface ServerEvent<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
}

/** An event for the members of one branch who hold `access`. */
export interface BranchEvent<Payload extends { branchId: string }> extends ServerEvent<Payload> {
  access: Permission;
}

/** A socket event sent by the app, checked like an endpoint and answered by an acknowledgement. */
export interface ClientEvent {
  name: string;
  access: Permission;
  payload: z.ZodType<{ branchId: string }>;
  response: z.ZodType;
}

export type Acknowledgement<Data> = { data: Data } | { refusal: RefusalBody; status: number };

/** Sent once a socket has joined its branches, and again whenever those change. */
export const accessChanged = { name: 'access:changed', payload: z.object({}) } as const;

export const MARKETPLACE_NAMESPACE = '/marketplace';
