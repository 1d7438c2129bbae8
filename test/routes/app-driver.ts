import { expect, type Page, type Request } from '@playwright/test';

import type { Session } from './route-sample';

/** Opens the preview and moves between its routes without reloading it. */
export class AppDriver {
  private pendingRequests = new Set<Request>();

  constructor(private page: Page) {
    page.on('request', (request) => {
      if (request.resourceType() === 'fetch') this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  /** Starts the app with nothing stored but `session`, which is null for a signed-out user. */
  async launchApp(session: Session | null) {
    // Storage is replaced from a page of the same origin on which the app is not running.
    await this.page.goto('/api/health');
    await this.page.evaluate(
      (credentials) => {
        localStorage.clear();
        // redux-persist serialises each field of a slice separately.
        if (credentials)
          localStorage.setItem(
            'rumfa.session',
            JSON.stringify({
              token: JSON.stringify(credentials.token),
              userId: JSON.stringify(credentials.userId),
            }),
          );
      },
      session && { token: session.token, userId: session.userId },
    );
    this.pendingRequests.clear();
    await this.page.goto('/');
    await this.waitUntilIdle();
  }

  async openPath(path: string) {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await this.waitUntilIdle();
    expect(new URL(this.page.url()).pathname, 'The route must not redirect').toBe(
      path.split('?')[0],
    );
  }

  /** Waits until the page has a heading, and no request, loader or visible image is pending. */
  async waitUntilIdle() {
    await expect
      .poll(
        async () =>
          this.pendingRequests.size === 0 &&
          (await this.page.evaluate(isRendered)) &&
          this.pendingRequests.size === 0,
        { message: `${this.page.url()} must finish loading`, intervals: [25] },
      )
      .toBe(true);
  }
}

/** Runs in the browser. */
async function isRendered(): Promise<boolean> {
  // Lists and charts measure themselves in one frame and draw in a later one.
  for (let frameCount = 0; frameCount < 4; frameCount += 1)
    await new Promise(requestAnimationFrame);
  const [headings, loaders, images] = ['[role=heading]', '[aria-label=Loading]', 'img'].map(
    (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) =>
          element.checkVisibility() &&
          element.getBoundingClientRect().top < innerHeight &&
          element.getBoundingClientRect().left < innerWidth,
      ),
  );
  return headings.length > 0 && loaders.length === 0 && images.every((image) => image.complete);
}
