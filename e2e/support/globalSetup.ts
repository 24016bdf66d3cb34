import { PORTRAIT_FEED, testCard, writeFeed } from './feeds';

export default async function globalSetup() {
  await writeFeed(PORTRAIT_FEED, testCard(720, 1280));
}
