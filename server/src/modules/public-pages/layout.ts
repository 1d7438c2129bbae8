import { html, type HtmlDocument, type Markup } from '@rumfa/contract/core/html';
import { getThumbnailUrl } from '@rumfa/contract/media/schemas';

import type { BusinessRow } from '../businesses/tables';

const LONG_NAME_LENGTH = 24;

const CSS = `
header{position:relative;margin-bottom:14px;background:var(--brand);color:var(--ink)}
header::after{content:"";position:absolute;inset:calc(100% - 1px) 0 auto;height:17px;background:radial-gradient(20px 16px at 50% 0,var(--brand) 97%,transparent) center/40px 17px}
header>div{display:grid;gap:14px;max-width:480px;margin:auto;padding:28px 20px 14px}
h1.long{font-size:20px;letter-spacing:-.3px}
ul{padding:0;list-style:none}
:focus-visible{outline:2px solid var(--ink);outline-offset:2px}
footer{padding:0 16px 32px;text-align:center}
.card{grid-template-columns:minmax(0,1fr)}
.row{display:flex;gap:12px;align-items:center}
.grow{flex:1;min-width:0}
.logo{background:var(--ink);color:var(--brand)}
.pills{display:flex;flex-wrap:wrap;gap:8px}
.pill{padding:6px 12px;border-radius:16px;background:var(--paper);font-size:13px;font-weight:700}
.good{background:var(--good-soft);color:var(--good)}
.caution{background:var(--caution-soft);color:var(--caution)}
.neutral{background:var(--canvas);color:var(--ink-body)}
.photos{display:flex;gap:8px;margin:0 -16px;padding:0 16px;overflow-x:auto}
.photos img{display:block;border-radius:18px;background:var(--edge)}
.field{display:grid;gap:6px}
.field label{color:var(--ink-quiet);font-size:13px;font-weight:600}
input{width:100%;min-width:0;height:52px;padding:0 16px;border:1px solid var(--field-edge);border-radius:16px;background:var(--paper);color:var(--ink);font:inherit}
input[aria-invalid=true]{border-color:var(--bad)}
#amount{font-size:24px;font-weight:900}
.error{color:var(--bad);font-size:13px;font-weight:600}
summary{padding:12px 0;color:var(--ink);font-size:14px;font-weight:700;cursor:pointer}
details{margin:-6px 0}
details .field{margin-bottom:12px}
.button.dark{flex:none;width:auto;background:var(--ink);color:var(--paper)}
.button.white{background:var(--paper)}
.actions{display:flex;flex-wrap:wrap;gap:8px}
.actions .button{flex:1 0 auto;width:auto;min-height:44px;padding:8px 14px;font-size:14px}
.items li{padding:12px 0;border-top:1px solid var(--rule)}
.items li:first-child{padding-top:0;border:0}
.items li:last-child{padding-bottom:0}
.items img{flex:none;border-radius:16px;background:var(--canvas)}
h3{justify-self:start;margin-top:4px;padding:6px 12px;border-radius:16px;background:var(--brand-soft);font-size:13px}
b{color:var(--ink)}
.amount{font-size:32px;letter-spacing:-.8px}
dl{display:grid;gap:8px;font-size:14px}
dl div{display:flex;gap:16px;justify-content:space-between}
dt{flex:none;max-width:60%;color:var(--ink-quiet)}
dd{color:var(--ink);font-weight:700;text-align:right}
`;

interface BusinessPage {
  business: BusinessRow;
  subtitle: string;
  pills?: string[];
  content: Markup;
}

function renderLogo({ logoUrl, name }: BusinessRow): Markup {
  const [initial] = name.toUpperCase();
  return logoUrl
    ? html`<img class="disc" src="${getThumbnailUrl(logoUrl)}" alt="" />`
    : html`<span class="disc logo" aria-hidden="true">${initial}</span>`;
}

/** The frame of every public page: the business under a yellow awning. */
export function renderLayout({
  business,
  subtitle,
  pills = [],
  content,
}: BusinessPage): HtmlDocument {
  const pillItems = pills.map((pill) => html`<li class="pill">${pill}</li>`);
  const body = html`<header>
      <div>
        <div class="row">
          ${renderLogo(business)}
          <div class="grow">
            <h1 class="${business.name.length > LONG_NAME_LENGTH && 'long'}">${business.name}</h1>
            <p>${subtitle}</p>
          </div>
        </div>
        ${
          pills.length > 0 &&
          html`<ul class="pills">
            ${pillItems}
          </ul>`
        }
      </div>
    </header>
    <main>${content}</main>
    <footer class="caption">This business runs on <strong>Rumfa</strong></footer>`;
  return { title: `${business.name} · ${subtitle}`, body, css: CSS };
}

interface LabelledValue {
  label: string;
  value: string;
}

export function renderLabelledValues(entries: LabelledValue[]): Markup {
  const rows = entries.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl>${rows}</dl>`;
}
