import { PORTRAIT_FEED, testCard, writeFeed } from './feeds';
import { forkServer } from './forkServer';

export default async function globalSetup() {
  await writeFeed(PORTRAIT_FEED, testCard(720, 1280));
  const server = await forkServer();
  process.env.SHARED_API_URL = server.url;
  return server.stop;
}
