import { text } from '@rumfa/contract/core/fields';
import { html, type HtmlDocument, type Markup } from '@rumfa/contract/core/html';
import { foldForSearch } from '@rumfa/contract/core/words';
import { getThumbnailUrl } from '@rumfa/contract/media/schemas';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import type { Reader } from '../../platform/runtime';
import type { Catalogue, CatalogueItem } from './catalogue';
import { renderLayout } from './layout';
import type { Storefront } from './storefront';

// These sizes keep every page under 50 KB, even when every name has the maximum length.
const PREVIEW_SIZE = 10;
const PAGE_SIZE = 24;
const MAX_SEARCH_LENGTH = 60;

const catalogueQuerySchema = z.object({
  search: text(MAX_SEARCH_LENGTH).catch(''),
  cursor: z.string().max(2000).catch(''),
});

function renderItem({ name, caption, price, available, photoUrl }: CatalogueItem): Markup {
  return html`<li class="row">
    <div class="grow">
      <b>${name}</b>
      ${caption && html`<p class="caption">${caption}</p>`}
      ${available ? html`<p>${price}</p>` : html`<p class="error">Not available now</p>`}
    </div>
    ${photoUrl && html`<img src="${getThumbnailUrl(photoUrl)}" alt="" width="72" height="72" loading="lazy" />`}
  </li>`;
}

function getCategoryKey({ categoryName = '' }: CatalogueItem): string {
  return foldForSearch(categoryName);
}

function renderItems(items: CatalogueItem[]): Markup[] {
  return uniqBy(items, getCategoryKey).map((firstItem) => {
    const categoryItems = items.filter(
      (item) => getCategoryKey(item) === getCategoryKey(firstItem),
    );
    const heading = firstItem.categoryName && html`<h3>${firstItem.categoryName}</h3>`;
    return html`${heading}
      <ul class="items">
        ${categoryItems.map(renderItem)}
      </ul>`;
  });
}

/** The first items of `catalogue` for the branch page, or null when it is empty. */
export async function renderCataloguePreview(
  reader: Reader,
  { business, branch, path }: Storefront,
  catalogue: Catalogue,
): Promise<Markup | null> {
  const { items, nextCursor } = await catalogue.listItems(reader, branch.id, {
    limit: PREVIEW_SIZE,
  });
  if (items.length === 0) return null;
  const title = catalogue.getTitle(business.category);
  return html`<section class="card">
    <h2>${title}</h2>
    ${renderItems(items)}
    ${nextCursor && html`<a class="button grey" href="${path}/${catalogue.pathSegment}" aria-label="See all: ${title}">See all</a>`}
  </section>`;
}

export async function renderCataloguePage(
  reader: Reader,
  { business, branch, path }: Storefront,
  catalogue: Catalogue,
  query: unknown,
): Promise<HtmlDocument> {
  const { search, cursor } = catalogueQuerySchema.parse(query);
  const { items, nextCursor } = await catalogue.listItems(reader, branch.id, {
    search,
    cursor,
    limit: PAGE_SIZE,
  });
  const title = catalogue.getTitle(business.category);
  const nextQuery = nextCursor && new URLSearchParams({ search, cursor: nextCursor }).toString();
  const content = html`<form class="row" role="search">
      <input
        type="search"
        name="search"
        value="${search}"
        maxlength="${MAX_SEARCH_LENGTH}"
        aria-label="Search by name"
        placeholder="Search by name"
      />
      <button class="button dark">Search</button>
    </form>
    <section class="card">
      <h2>${title}</h2>
      ${items.length > 0 ? renderItems(items) : html`<p>Nothing matches. Try a shorter word or another spelling.</p>`}
      ${nextQuery && html`<a class="button grey" rel="next" href="?${nextQuery}">Next page</a>`}
    </section>
    <a class="button" href="${path}">Make a payment</a>`;
  return renderLayout({ business, subtitle: `${title} · ${branch.name}`, content });
}
