import type { Page } from '@playwright/test';

/** Gives the page a screen lock: Chromium's virtual platform authenticator. */
export async function addAuthenticator(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('WebAuthn.enable');
  const { authenticatorId } = await cdp.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    /** The prompt is dismissed from now on. Chromium cannot undo this. */
    cancel: () => cdp.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false }),
    loseCredentials: () => cdp.send('WebAuthn.clearCredentials', { authenticatorId }),
    /** While on, it answers without having verified the user. */
    skipVerification: (isBadUV: boolean) =>
      cdp.send('WebAuthn.setResponseOverrideBits', { authenticatorId, isBadUV }),
  };
}
