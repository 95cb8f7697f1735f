import type { Page } from '@playwright/test';

/** Lists words that are split across lines, leave the viewport or overlap another text. */
export function findTextProblems(page: Page) {
  return page.evaluate(() => {
    /** Longer words, such as references and e-mail addresses, can be wider than the screen. */
    const MAX_UNBROKEN_WORD_LENGTH = 12;
    const MIN_OVERLAP = 4;

    function listWords(element: Element) {
      return [...element.childNodes]
        .filter((node) => node instanceof Text)
        .flatMap((node) =>
          [...node.data.matchAll(/[\p{L}\d@]+/gu)].map(({ 0: text, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + text.length);
            return { text, element, boxes: [...range.getClientRects()] };
          }),
        );
    }

    function isTruncated(element: Element) {
      const { textOverflow, webkitLineClamp } = getComputedStyle(element);
      return textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
    }

    function hasOverlap(first: DOMRect, second: DOMRect) {
      const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
      const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
      return width > MIN_OVERLAP && height > MIN_OVERLAP;
    }

    const view =
      document.querySelector('[role="dialog"]') ??
      document.querySelector(':is(main, nav):not([inert], [inert] *)');
    const words = [...view.querySelectorAll('*')]
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => !isTruncated(element))
      .flatMap(listWords)
      .filter(({ boxes }) => boxes.length > 0);

    return words.flatMap(({ text, element, boxes: [box, nextLineBox] }) => {
      if (nextLineBox && text.length <= MAX_UNBROKEN_WORD_LENGTH) return `"${text}" is split`;
      if (box.left < 0 || box.right > innerWidth) return `"${text}" leaves the viewport`;
      const overlappedWord = words.find(
        (other) => other.element !== element && hasOverlap(box, other.boxes[0]),
      );
      return overlappedWord ? `"${text}" overlaps "${overlappedWord.text}"` : [];
    });
  });
}
