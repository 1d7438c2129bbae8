import { hash, randomUUID } from 'node:crypto';

import {
  MAX_NOTE_LENGTH,
  MAX_PAYER_NAME_LENGTH,
  type PayForm,
} from '@rumfa/contract/collections/schemas';
import { html, type Markup } from '@rumfa/contract/core/html';
import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';

import type { Storefront } from './storefront';

const typedText = z.string().max(300).catch('');
const typedValuesSchema = z.object({
  formId: typedText,
  amount: typedText,
  payerName: typedText,
  payerEmail: typedText,
  note: typedText,
});
type TypedValues = z.infer<typeof typedValuesSchema>;
type FieldName = keyof TypedValues;

interface PayFormState {
  values: Partial<TypedValues>;
  errors: Partial<Record<FieldName, string[]>>;
}

export const EMPTY_PAY_FORM: PayFormState = { values: {}, errors: {} };

/** A field of `body` that is missing, repeated or oversized reads as empty. */
export function readTypedValues(body: unknown): TypedValues {
  return typedValuesSchema.parse(isPlainObject(body) ? body : {});
}

/**
 * A version 8 UUID that hashes the whole form. A double submit therefore repeats one collection,
 * while a payer who goes back and changes the amount starts another.
 */
export function deriveCollectionId(form: PayForm): string {
  return hash('sha256', JSON.stringify(form)).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

function renderField(
  { values, errors }: PayFormState,
  name: FieldName,
  label: string,
  attributes: Markup,
): Markup {
  const error = errors[name]?.[0];
  const errorAttributes =
    error && html`aria-invalid="true" aria-describedby="${name}-error" autofocus`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${values[name]}" ${attributes} ${errorAttributes} />
    ${error && html`<p class="error" id="${name}-error">${error}</p>`}
  </div>`;
}

export function renderPayForm({ path }: Storefront, state: PayFormState): Markup {
  const hasOptionalValues = Boolean(state.values.note || state.values.payerEmail);
  return html`<form class="card" method="post" action="${path}" aria-labelledby="pay-heading">
    <h2 id="pay-heading">Make a payment</h2>
    <input type="hidden" name="formId" value="${randomUUID()}" />
    ${renderField(state, 'amount', 'Amount (₦)', html`inputmode="decimal" autocomplete="off" required`)}
    ${renderField(state, 'payerName', 'Your name', html`autocomplete="name" maxlength="${MAX_PAYER_NAME_LENGTH}" required`)}
    <details ${hasOptionalValues && 'open'}>
      <summary>Add a note or an e-mail address</summary>
      ${renderField(state, 'note', 'What it is for (optional)', html`maxlength="${MAX_NOTE_LENGTH}"`)}
      ${renderField(state, 'payerEmail', 'Your e-mail (optional)', html`type="email" autocomplete="email"`)}
    </details>
    <button class="button">Pay with Paystack</button>
    <p class="caption center">You get a receipt, and the staff are told at once.</p>
  </form>`;
}
