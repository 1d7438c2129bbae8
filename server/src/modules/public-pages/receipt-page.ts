import { html, type HtmlDocument, type Markup } from '@rumfa/contract/core/html';
import { formatLagos } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { getPayPath, getReceiptPath } from '@rumfa/contract/public-pages/paths';
import { compact } from 'es-toolkit';

import type { PaymentRow } from '../payments/tables';
import { renderLabelledValues, renderLayout } from './layout';
import type { Storefront } from './storefront';

/** Strokes in a 24 × 24 view box. */
const ICON_PATHS = {
  check: 'M5 13l4 4L19 7',
  clock: 'M12 3a9 9 0 1 0 .01 0M12 8v4l3 2',
  undo: 'M9 5l-5 5 5 5M4 10h11a4.5 4.5 0 0 1 0 9h-2',
  cross: 'M6 6l12 12M18 6L6 18',
};

const RECEIPT_STATES = {
  paid: {
    tone: 'good',
    icon: ICON_PATHS.check,
    title: 'Payment received',
    message: 'Paystack has confirmed this payment.',
  },
  refunded: {
    tone: 'neutral',
    icon: ICON_PATHS.undo,
    title: 'Payment refunded',
    message: 'A refund can take some days to reach your bank.',
  },
  awaiting: {
    tone: 'caution',
    icon: ICON_PATHS.clock,
    title: 'Not paid yet',
    message:
      'Paystack has not confirmed this payment. If you have just paid, wait a moment and check again.',
  },
  unreachable: {
    tone: 'caution',
    icon: ICON_PATHS.clock,
    title: 'We could not reach Paystack',
    message:
      'If you have paid, do not pay again: check again in a minute. If not, try to pay again soon.',
  },
  closed: {
    tone: 'neutral',
    icon: ICON_PATHS.cross,
    title: 'This payment link has ended',
    message: 'It was cancelled or not paid in time. Ask the business for a new one.',
  },
};

function getReceiptState(
  payment: PaymentRow,
  isPaystackReachable: boolean,
): keyof typeof RECEIPT_STATES {
  if (payment.status === 'paid')
    return payment.refundedKobo === payment.amountKobo ? 'refunded' : 'paid';
  return isPaystackReachable ? payment.status : 'unreachable';
}

function renderDetails({ business, branch }: Storefront, payment: PaymentRow): Markup {
  return renderLabelledValues(
    compact([
      { label: 'To', value: `${business.name}, ${branch.name}` },
      { label: 'From', value: payment.payerName },
      payment.paidAt && {
        label: 'Paid',
        value: formatLagos(payment.paidAt, 'D MMMM YYYY, HH:mm [WAT]'),
      },
      payment.refundedKobo > 0 && { label: 'Refunded', value: formatNaira(payment.refundedKobo) },
      { label: 'Reference', value: payment.reference },
    ]),
  );
}

export function renderReceiptPage(
  storefront: Storefront,
  payment: PaymentRow,
  { isPaystackReachable }: { isPaystackReachable: boolean },
): HtmlDocument {
  const { business, branch, path } = storefront;
  const { reference, status } = payment;
  const { tone, icon, title, message } =
    RECEIPT_STATES[getReceiptState(payment, isPaystackReachable)];
  const isPayable = status === 'awaiting' && !branch.archived;
  const content = html`<section class="card center">
      <span class="disc ${tone}"
        ><svg
          aria-hidden="true"
          width="30"
          height="30"
          viewBox="0 0 24 24"
          fill="none"
          stroke="currentColor"
          stroke-width="2.5"
          stroke-linecap="round"
          stroke-linejoin="round"
        >
          <path d="${icon}" /></svg
      ></span>
      <h2>${title}</h2>
      <strong class="amount">${formatNaira(payment.amountKobo)}</strong>
      <p>${message}</p>
      ${isPayable && html`<a class="button" href="${getPayPath(reference)}">Pay with Paystack</a>`}
      ${status !== 'paid' && html`<a class="button grey" href="${getReceiptPath(reference)}">Check again</a>`}
    </section>
    <section class="card">${renderDetails(storefront, payment)}</section>
    ${!branch.archived && html`<a class="button white" href="${path}">Visit our page</a>`}`;
  return renderLayout({ business, subtitle: status === 'paid' ? 'Receipt' : 'Payment', content });
}
