import { chromium, type BrowserContext } from '@playwright/test';
import { chromiumOptions } from './chromium';
import { folderUntilExit } from './folderUntilExit';

/** A phone-sized Chromium whose storage is on disk. A private window's would be in memory. */
export async function launchOnDisk(extraArguments: string[] = []): Promise<BrowserContext> {
  const profile = folderUntilExit();
  const context = await chromium.launchPersistentContext(profile, {
    ...chromiumOptions(extraArguments),
    permissions: ['camera', 'microphone'],
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
  });
  // tsx wraps named functions in this helper, also those that are sent to the page.
  await context.addInitScript('globalThis.__name = (value) => value');
  return context;
}
