import { Refusal } from '@photo-organizer/server/src/Refusal';
import sharp from 'sharp';
import type { DevServer } from './startDevServer.mts';

export const TEST_ACCOUNT = { email: 'test@example.com', password: 'test-password' };

const BANNER = `
  <svg xmlns="http://www.w3.org/2000/svg" width="960" height="150" viewBox="0 0 320 50" font-family="sans-serif">
    <rect width="320" height="50" rx="8" fill="#12403C"/>
    <circle cx="38" cy="17" r="5" fill="#FFD43B"/>
    <path d="M12 38l13-18 9 12 5-6 9 12z" fill="#8FD8C8"/>
    <text x="60" y="23" font-size="14" font-weight="bold" fill="#FFFFFF">Sample banner</text>
    <text x="60" y="38" font-size="11" fill="#CDEBE4">Served by the development server</text>
  </svg>`;

/** Adds a sample banner and the test account, unless they are there. */
export async function seed({ ads, accounts }: DevServer) {
  if ((await ads.list()).length === 0) {
    const image = await sharp(Buffer.from(BANNER)).png().toBuffer();
    await ads.add(image, { description: 'Sample banner', link: 'https://example.com/' });
  }
  await accounts.signUp(TEST_ACCOUNT.email, TEST_ACCOUNT.password).catch((failure: unknown) => {
    if (!(failure instanceof Refusal && failure.code === 'email_taken')) throw failure;
  });
}
