import type { NotificationPayload, PushGateway } from '@/lib/ports/notifications';

export interface LocalPushGateway extends PushGateway {
  /** Calls the handlers as an incoming push would, provided that a token is registered. */
  deliverPush(payload: NotificationPayload): void;
}

export function createLocalPushGateway(): LocalPushGateway {
  const handlers = new Set<(payload: NotificationPayload) => void>();
  let registeredToken: string | null = null;

  return {
    async register(token) {
      registeredToken = token;
    },
    async unregister() {
      registeredToken = null;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    deliverPush(payload) {
      if (registeredToken === null) return;
      for (const handler of handlers) handler(payload);
    },
  };
}
