import { pull } from 'es-toolkit';

export type WebhookFault = 'none' | 'lose' | 'duplicate' | 'delay';

export interface Webhook {
  name: string;
  /** Posts the webhook to the server and returns the HTTP status. */
  post(): Promise<number>;
}

/** The server does not poll for disputes, so it depends on Paystack's retries of this event. */
const RETRIED_WEBHOOK_NAME = 'charge.dispute.resolve';
const SERVICE_UNAVAILABLE = 503;

/** Carries the providers' webhooks. Delayed webhooks are delivered in any order, by a later action. */
export class WebhookNetwork {
  fault: WebhookFault = 'none';
  readonly delayedWebhooks: Webhook[] = [];
  readonly unexpectedResponses: string[] = [];

  async sendWebhook(webhook: Webhook): Promise<void> {
    if (this.fault === 'none') {
      await this.deliverWebhook(webhook);
    } else if (this.fault === 'duplicate') {
      await Promise.all([this.deliverWebhook(webhook), this.deliverWebhook(webhook)]);
    } else if (this.fault === 'delay' || webhook.name === RETRIED_WEBHOOK_NAME) {
      this.delayedWebhooks.push(webhook);
    }
  }

  async deliverWebhook(webhook: Webhook): Promise<void> {
    pull(this.delayedWebhooks, [webhook]);
    const status = await webhook.post();
    if (status === SERVICE_UNAVAILABLE) this.delayedWebhooks.push(webhook);
    else if (status !== 200) this.unexpectedResponses.push(`${webhook.name}: HTTP ${status}`);
  }
}
