import type { Page } from '@playwright/test';

/** The visible words in Latin script that run over two lines. */
export function listBrokenWords(page: Page) {
  return page.evaluate(() => {
    const brokenWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const { 0: word, index } of node.textContent.matchAll(/[\p{Script=Latin}\d]{2,}/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (rects.some(({ top }) => top >= rects[0].top + rects[0].height / 2)) {
          brokenWords.push(word);
        }
      }
    }
    return brokenWords;
  });
}
