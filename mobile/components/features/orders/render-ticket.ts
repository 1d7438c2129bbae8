import { formatPhone } from '@rumfa/contract/core/contact';
import { html, type Markup, renderHtmlDocument } from '@rumfa/contract/core/html';
import { formatLagos, lagosTime } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import type { Order } from '@rumfa/contract/orders/schemas';
import type { PricedLine } from '@rumfa/contract/products/schemas';

import { FULFILMENT_LABELS } from './order-labels';

function buildTicketCss(paperWidthMm: number): string {
  return `
    @page { margin: 0 }
    * { box-sizing: border-box; margin: 0 }
    body { width: ${paperWidthMm}mm; padding: 4mm 5mm; font: 10pt/1.3 sans-serif; overflow-wrap: anywhere }
    header { text-align: center }
    h1 { font-size: 24pt }
    section { margin-top: 2mm; padding-top: 2mm; border-top: 1px dashed }
    strong { font-size: 12pt }`;
}

function renderItem({ qty, name, choices, note }: PricedLine): Markup {
  return html`<section>
    <strong>${qty} × ${name}</strong>
    <p>${choices.join(', ')}</p>
    ${note && html`<p>Note: ${note}</p>`}
  </section>`;
}

/** Returns the HTML of a kitchen ticket for a thermal printer. */
export function renderTicket(order: Order, businessName: string, paperWidthMm: number): string {
  const body = html` <header>
      <p>${businessName}</p>
      <h1>#${order.number}</h1>
      <strong>${FULFILMENT_LABELS[order.fulfilment]}</strong>
      <p>${formatLagos(order.createdAt, 'D MMM YYYY, HH:mm')}</p>
      ${order.readyBy && html`<p>Ready by ${lagosTime(order.readyBy)}</p>`}
    </header>
    ${order.items.map(renderItem)} ${order.note && html`<section>Note: ${order.note}</section>`}
    <section><strong>Total ${formatNaira(order.totalKobo)}</strong></section>
    <section>
      <p>${order.customerName}</p>
      <p>${order.customerPhone && formatPhone(order.customerPhone)}</p>
      <p>${order.address}</p>
      <p>${order.instructions}</p>
    </section>`;
  return renderHtmlDocument({
    title: `Order #${order.number}`,
    body,
    css: buildTicketCss(paperWidthMm),
  });
}
