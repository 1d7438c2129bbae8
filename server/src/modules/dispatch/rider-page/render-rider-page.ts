import { html, type HtmlDocument, type Markup } from '@rumfa/contract/core/html';
import type { DeliveryStatus } from '@rumfa/contract/deliveries/status';

import type { Trip, TripContact } from '../../../ports/delivery-partner';
import type { OrderRow } from '../../orders/tables';
import { LOCATION_SCRIPT, type SharingState } from './location-script';

const FAILURE_REASONS = [
  'The customer did not answer',
  'The address could not be found',
  'The customer refused the order',
  'The rider had a breakdown',
];

const SHARING_MESSAGES: Record<SharingState, string> = {
  active: 'Sharing your position. Keep this page open.',
  'no-position': 'Your position is not shared. Turn on location and allow it for this page.',
  'no-network': 'No connection. Your position will be sent when it is back.',
};

const VISIBLE_SHARING_SELECTOR = Object.keys(SHARING_MESSAGES)
  .map((state) => `[data-sharing=${state}] .sharing.${state}`)
  .join(',');

const CSS = `
header,.stack{display:grid;gap:4px}
.actions{display:grid;grid-auto-flow:column;grid-auto-columns:1fr;gap:8px}
.actions .button{min-height:44px;padding:8px;border-radius:12px;font-size:14px}
.note,.sharing{padding:10px 14px;border-radius:16px;background:var(--caution-soft);color:var(--caution);font-size:14px;font-weight:600}
.sharing{display:none}
.sharing.active{background:var(--good-soft);color:var(--good)}
${VISIBLE_SHARING_SELECTOR}{display:block}
form{display:grid;gap:8px}
details form{padding:12px 0}
summary::-webkit-details-marker{display:none}
.button.dark{background:var(--ink);color:var(--paper)}
.reason{display:flex;align-items:center;gap:12px;min-height:44px;color:var(--ink);font-size:16px;font-weight:400}
.reason input{flex:none;width:22px;height:22px;min-height:0;accent-color:var(--ink)}
`;

interface RiderPageContent {
  status: DeliveryStatus;
  trip: Trip;
  items: OrderRow['items'];
  userAgent: string;
}

/** Opens the phone's own maps app. iOS does not handle `geo:` URIs. */
function getDirectionsUri({ lat, lng }: TripContact, userAgent: string): string {
  return /iPhone|iPad/.test(userAgent)
    ? `maps://?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

function renderStop(label: string, stop: TripContact, userAgent: string): Markup {
  return html`<section class="card">
    <div class="stack">
      <p class="caption">${label} ${stop.name}</p>
      <h2>${stop.address}</h2>
    </div>
    ${stop.instructions && html`<p class="note">${stop.instructions}</p>`}
    <div class="actions">
      <a
        class="button grey"
        href="${getDirectionsUri(stop, userAgent)}"
        aria-label="Directions to ${stop.name}"
        >Directions</a
      >
      ${stop.phone && html`<a class="button grey" href="tel:${stop.phone}" aria-label="Call ${stop.name}">Call</a>`}
    </div>
  </section>`;
}

const PICKUP_FORM = html`<form method="post">
  <button class="button" name="status" value="picked_up">Picked up</button>
</form>`;

// Delivered and Could not deliver end the link, so each takes a second tap.
const DELIVERED_FORM = html`<details>
  <summary class="button">Delivered</summary>
  <form method="post">
    <button class="button dark" name="status" value="delivered">Yes, the customer has it</button>
  </form>
</details>`;

const FAILURE_FORM = html`<details>
  <summary class="button grey">Could not deliver</summary>
  <form method="post">
    ${FAILURE_REASONS.map((reason) => html`<label class="reason"><input type="radio" name="failureReason" value="${reason}" />${reason}</label>`)}
    <label class="reason"
      ><input type="radio" name="failureReason" value="" required />Another reason</label
    >
    <button class="button dark" name="status" value="failed">End this delivery</button>
  </form>
</details>`;

export function renderRiderPage({
  status,
  trip,
  items,
  userAgent,
}: RiderPageContent): HtmlDocument {
  const isPickedUp = status === 'picked_up';
  const title = `${isPickedUp ? 'Deliver' : 'Collect'} order #${trip.orderNumber}`;
  const dropoffCard = renderStop('Deliver to', trip.dropoff, userAgent);
  const body = html`<main>
    <header>
      <p class="caption">${trip.pickup.name}</p>
      <h1>${title}</h1>
      <p>${items.map(({ qty, name }) => `${qty} × ${name}`).join(', ')}</p>
      <p class="note">Already paid. Take no money.</p>
    </header>
    ${isPickedUp ? dropoffCard : renderStop('Collect from', trip.pickup, userAgent)}
    <section class="card">${isPickedUp ? DELIVERED_FORM : PICKUP_FORM}${FAILURE_FORM}</section>
    <div role="status">
      ${Object.entries(SHARING_MESSAGES).map(([state, message]) => html`<p class="sharing ${state}">${message}</p>`)}
    </div>
    ${!isPickedUp && dropoffCard}
  </main>`;
  return { title, body, css: CSS, script: LOCATION_SCRIPT };
}

/** Shows nothing about the order or the customer. */
export function renderEndedPage(status: DeliveryStatus): HtmlDocument {
  const isDelivered = status === 'delivered';
  const title = isDelivered ? 'Delivered' : 'This delivery has ended';
  const body = html`<main>
    <section class="card center">
      <span class="disc" aria-hidden="true">${isDelivered ? '✓' : '!'}</span>
      <h1>${title}</h1>
      <p>
        ${isDelivered ? 'Thank you. Ride safely.' : 'If you still have the order, take it back to the shop.'}
      </p>
      <p class="caption">This link no longer works, and your position is no longer shared.</p>
    </section>
  </main>`;
  return { title, body, css: '.card{margin-top:18vh}' };
}
