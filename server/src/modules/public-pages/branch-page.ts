import { CATEGORY_NAMES } from '@rumfa/contract/businesses/schemas';
import { html, type HtmlDocument } from '@rumfa/contract/core/html';
import { countOf } from '@rumfa/contract/core/words';
import { compact } from 'es-toolkit';

import type { Runtime } from '../../platform/runtime';
import { readRatingSummary } from '../reviews/queries';
import { describeHoursToday, renderContact, renderHours, renderPhotos } from './branch-details';
import { CATALOGUES } from './catalogue';
import { renderCataloguePreview } from './catalogue-page';
import { renderLayout } from './layout';
import { EMPTY_PAY_FORM, renderPayForm } from './pay-form';
import type { Storefront } from './storefront';

export async function renderBranchPage(
  runtime: Runtime,
  storefront: Storefront,
  payForm = EMPTY_PAY_FORM,
): Promise<HtmlDocument> {
  const { business, branch } = storefront;
  const now = runtime.now();
  const [{ average, reviewCount }, cataloguePreviews] = await Promise.all([
    readRatingSummary(runtime, branch.id),
    Promise.all(
      CATALOGUES.map((catalogue) => renderCataloguePreview(runtime, storefront, catalogue)),
    ),
  ]);
  // A restaurant's menu comes before its services.
  if (business.category === 'restaurant') cataloguePreviews.reverse();

  const sections = compact([
    branch.photos.length > 0 && renderPhotos(branch.photos),
    renderPayForm(storefront, payForm),
    ...cataloguePreviews,
    renderHours(branch, now),
    renderContact(storefront),
  ]);
  return renderLayout({
    business,
    subtitle: `${CATEGORY_NAMES[business.category]} · ${branch.name}`,
    pills: compact([
      `Today: ${describeHoursToday(branch, now)}`,
      average && `★ ${average.toFixed(1)} · ${countOf(reviewCount, 'review')}`,
    ]),
    content: html`${sections}`,
  });
}
