import { hash } from 'node:crypto';

import formbody from '@fastify/formbody';
import colors from '@rumfa/contract/core/colors.json' with { type: 'json' };
import { html, type HtmlDocument, renderHtmlDocument } from '@rumfa/contract/core/html';
import type { FastifyReply } from 'fastify';

import { toRefusal } from './refusals';
import type { Route } from './routes';

const COLOR_VARIABLES = Object.entries(colors)
  .map(([name, value]) => `--${name}:${value}`)
  .join(';');

const BASE_CSS = `
:root{${COLOR_VARIABLES}}
*{box-sizing:border-box;margin:0}
[hidden]{display:none!important}
body{background:var(--canvas);color:var(--ink-body);font:16px/1.45 Inter,-apple-system,Roboto,"Segoe UI",Arial,sans-serif;overflow-wrap:anywhere}
main{display:grid;gap:12px;grid-template-columns:minmax(0,1fr);max-width:480px;margin:auto;padding:20px 16px 40px}
h1,h2,h3,strong{color:var(--ink);font-weight:900;line-height:1.2}
h1{font-size:28px;letter-spacing:-.6px}
h2{font-size:20px}
a{color:inherit}
.card{display:grid;gap:12px;padding:20px;border-radius:22px;background:var(--paper)}
.caption{color:var(--ink-quiet);font-size:13px}
.center{justify-items:center;text-align:center}
.disc{display:grid;flex:none;place-items:center;width:64px;height:64px;border-radius:50%;background:var(--brand-soft);color:var(--ink);font-size:28px;font-weight:900}
.button{display:grid;place-items:center;width:100%;min-height:52px;padding:8px 20px;border:0;border-radius:26px;background:var(--brand);color:var(--ink);font:inherit;font-weight:900;text-decoration:none;cursor:pointer}
.button.grey{background:var(--canvas)}
.button:active{opacity:.7}
`;

function getSourceHash(source: string): string {
  return `'sha256-${hash('sha256', source, 'base64')}'`;
}

/** Sends a page in Rumfa's look. Its content security policy allows only its own CSS and script. */
export function sendPage(reply: FastifyReply, page: HtmlDocument): FastifyReply {
  const css = BASE_CSS + page.css;
  // No form-action directive: browsers apply it to redirects, and a form redirects to Paystack.
  const policy = [
    "default-src 'none'",
    "img-src 'self' data:",
    "connect-src 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
    `style-src ${getSourceHash(css)}`,
    `script-src ${page.script ? getSourceHash(page.script) : "'none'"}`,
  ];
  return reply
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': policy.join('; '), 'cache-control': 'no-store' })
    .send(renderHtmlDocument({ ...page, css }));
}

/** Lets `addRoutes` receive HTML forms, and renders their errors as pages instead of JSON. */
export function servePages(addRoutes: Route): Route {
  return (http, runtime) =>
    void http.register(async (scope) => {
      await scope.register(formbody);
      scope.setErrorHandler((error, request, reply) => {
        const { status, body } = toRefusal(error, request.log);
        if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
        const message = html`<main>
          <section class="card center">
            <span class="disc" aria-hidden="true">!</span>
            <h1>Sorry</h1>
            <p>${body.message}</p>
          </section>
          <p class="center"><strong>Rumfa</strong></p>
        </main>`;
        return sendPage(reply.status(status), { title: 'Rumfa', body: message, css: '' });
      });
      addRoutes(scope, runtime);
    });
}
