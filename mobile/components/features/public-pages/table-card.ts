import type { Category, Workplace } from '@rumfa/contract/businesses/schemas';
import { html, renderHtmlDocument } from '@rumfa/contract/core/html';
import { toString as renderQrCode } from 'qrcode';

import { COLORS } from '@/constants/theme';

export const SCAN_PROMPTS: Record<Category, string> = {
  restaurant: 'Scan to see our menu and pay',
  salon: 'Scan to see our services and pay',
  hotel: 'Scan to see our rooms and pay',
  other: 'Scan to see what we offer and pay',
};

/** An A6 card with a dashed cutting line, so that it prints on any larger paper. */
const CSS = `
*{box-sizing:border-box;margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{color:${COLORS.ink};font:12pt/1.25 system-ui,sans-serif;text-align:center;overflow-wrap:anywhere}
main{display:flex;flex-direction:column;justify-content:space-between;width:105mm;min-height:148mm;margin:12mm auto;border:.2mm dashed ${COLORS['field-edge']}}
header{padding:9mm 8mm 7mm;background:${COLORS.brand}}
h1{font-size:22pt;font-weight:900}
h2{font-size:14pt;font-weight:900}
img{width:78mm;height:78mm;margin:0 auto}
footer{padding:0 8mm 9mm}
footer p{margin-top:2mm;color:${COLORS['ink-quiet']};font-size:9pt}
`;

export async function renderTableCard(
  { businessName, branchName, category }: Workplace,
  url: string,
): Promise<string> {
  const qrCodeSvg = await renderQrCode(url, { type: 'svg' });
  const body = html`<main>
    <header>
      <h1>${businessName}</h1>
      <p>${branchName}</p>
    </header>
    <img src="data:image/svg+xml,${encodeURIComponent(qrCodeSvg)}" alt="QR code" />
    <footer>
      <h2>${SCAN_PROMPTS[category]}</h2>
      <p>Rumfa · Payments by Paystack</p>
    </footer>
  </main>`;
  return renderHtmlDocument({ title: `${businessName} table card`, body, css: CSS });
}
