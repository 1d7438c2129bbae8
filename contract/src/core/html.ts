import { html, raw } from 'hono/html';

/** A template tag that escapes every interpolated value, except nested `html` templates. */
export { html };

export type Markup = ReturnType<typeof html>;

export interface HtmlDocument {
  title: string;
  body: Markup;
  /** `css` and `script` are inserted unescaped, so they must not contain user input. */
  css: string;
  script?: string;
}

export function renderHtmlDocument({ title, body, css, script }: HtmlDocument): string {
  const inlineStyle = raw(`<style>${css}</style>`);
  const inlineScript = script && raw(`<script type="module">${script}</script>`);
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <link rel="icon" href="data:," />
          <title>${title}</title>
          ${inlineStyle}
        </head>
        <body>
          ${body}${inlineScript}
        </body>
      </html>`,
  );
}
