import type { Page } from '@playwright/test';

/** What axe does not judge: one line for each control or text that is out of reach, too small, broken or in motion. */
export const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const CONTROLS =
      'button, input, textarea, select, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider], [role=option]';
    const sheet = [...document.querySelectorAll('[role=dialog]')].at(-1);
    const showing = (selector: string) =>
      [...(sheet ?? document).querySelectorAll(selector)].filter(
        node =>
          node.checkVisibility({ opacityProperty: true }) &&
          !node.closest('[aria-hidden=true], [inert]'),
      );
    const scrolls = (
      node: Element | null,
      axis: 'overflowX' | 'overflowY',
    ): boolean =>
      !!node &&
      (/auto|scroll/.test(getComputedStyle(node)[axis]) ||
        scrolls(node.parentElement, axis));
    const name = (node: Element) => node.ariaLabel ?? node.textContent;
    const faults: string[] = [];

    for (const node of showing(`[dir=auto], ${CONTROLS}`)) {
      const { left, right, top, bottom } = node.getBoundingClientRect();
      const parent = node.parentElement;
      if (
        ((left < -1 || right > innerWidth + 1) &&
          !scrolls(parent, 'overflowX')) ||
        ((top < -1 || bottom > innerHeight + 1) &&
          !scrolls(parent, 'overflowY'))
      ) {
        faults.push(`Outside the window: ${name(node)}`);
      }
    }
    for (const node of showing(CONTROLS)) {
      const { width, height } = node.getBoundingClientRect();
      if (Math.min(width, height) < 43.5) {
        faults.push(`Only ${width} by ${height} pt: ${name(node)}`);
      }
    }
    // At 200% on a small phone, a long word has no other way to fit.
    if (getComputedStyle(document.documentElement).fontSize === '16px') {
      for (const { firstChild: text } of showing('[dir=auto]')) {
        for (const word of text?.nodeValue?.matchAll(
          /(?<!\S)\p{L}+(?![\p{L}\d])/gu,
        ) ?? []) {
          const range = new Range();
          range.setStart(text!, word.index);
          range.setEnd(text!, word.index + word[0].length);
          const lines = [...range.getClientRects()].map(({ top }) => top);
          if (new Set(lines).size > 1) {
            faults.push(`Broken across lines: ${word[0]}`);
          }
        }
      }
    }
    if (matchMedia('(prefers-reduced-motion)').matches) {
      for (const { effect } of document.getAnimations()) {
        const { target } = effect as KeyframeEffect;
        // A spinner is the one sign that work goes on.
        if (!target?.closest('[role=progressbar]')) {
          faults.push(`In motion: ${target?.outerHTML.slice(0, 200)}`);
        }
      }
    }
    return faults;
  });
