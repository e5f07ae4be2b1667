import type { Page } from '@playwright/test';

/** Longer words, such as email addresses, may be wider than the screen. */
const MAX_WORD_LENGTH = 14;

/** Describes each visible word that is split across lines or runs off the side of the screen. */
export function findTextLayoutDefects(page: Page): Promise<string[]> {
  return page.evaluate((maxWordLength) => {
    function isClippedByDesign(element: Element | null): boolean {
      if (!element) return false;
      const { overflowX, whiteSpace } = getComputedStyle(element);
      if (overflowX === 'auto' || whiteSpace === 'nowrap') return true;
      return element.ariaHidden === 'true' || isClippedByDesign(element.parentElement);
    }

    const defects: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (isClippedByDesign(node.parentElement)) continue;
      for (const { 0: word, index } of node.textContent!.matchAll(/[^\s-]+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        if (left < 0 || right > innerWidth) defects.push(`"${word}" is off screen`);
        if (range.getClientRects().length > 1 && word.length <= maxWordLength) {
          defects.push(`"${word}" is split`);
        }
      }
    }
    return defects;
  }, MAX_WORD_LENGTH);
}
