import type { Page } from '@playwright/test';

/** Returns the text of each element that crosses a side of the viewport, outside horizontal lists. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const elements = [...document.body.querySelectorAll('*')].filter((element) =>
      element.checkVisibility(),
    );
    const horizontalLists = elements.filter((element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowX),
    );
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > innerWidth;
      })
      .filter(
        (element) => !horizontalLists.some((list) => list !== element && list.contains(element)),
      )
      .map((element) => element.textContent?.slice(0, 60) || element.outerHTML.slice(0, 160));
  });
}
