import { CATEGORY_NAMES } from '@rumfa/contract/businesses/schemas';
import { html, type HtmlDocument } from '@rumfa/contract/core/html';
import { getBranchPath } from '@rumfa/contract/public-pages/paths';

import type { BranchRow, BusinessRow } from '../businesses/tables';
import { renderLayout } from './layout';

/** Asks which of `branches` the visitor wants, since a payment always belongs to one branch. */
export function renderBusinessPage(business: BusinessRow, branches: BranchRow[]): HtmlDocument {
  const items = branches.map(
    ({ id, name, address, area }) =>
      html`<li class="row">
        <div class="grow">
          <b>${name}</b>
          <p class="caption">${address}, ${area}</p>
        </div>
        <a
          class="button dark"
          href="${getBranchPath(business.qrSlug, id)}"
          aria-label="View ${name}"
          >View</a
        >
      </li>`,
  );
  const content = html`<section class="card">
    <h2>Choose a branch</h2>
    <ul class="items">
      ${items}
    </ul>
  </section>`;
  return renderLayout({ business, subtitle: CATEGORY_NAMES[business.category], content });
}
