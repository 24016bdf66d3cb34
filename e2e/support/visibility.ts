import type { Page } from '@playwright/test';

/** Sends the app to the background or brings it back. A headless tab is always visible, so it is told otherwise. */
export function setVisible(page: Page, visible: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    visible ? 'visible' : 'hidden',
  );
}
