import closeWithGrace from 'close-with-grace';
import { createSmtpMailer } from './accounts/mailer';
import { exitWith } from './failures';
import { createLog } from './log';
import { createAppStore } from './purchases/appStore/createAppStore';
import { createGooglePlay, GOOGLE_PLAY_API } from './purchases/googlePlay/createGooglePlay';
import type { Store } from './purchases/Store';
import { readSettings, serverSettings } from './settings';
import { startServer } from './startServer';

const SHUTDOWN_MS = 25_000;

async function main() {
  const settings = readSettings(serverSettings);
  const { SMTP_URL, MAIL_FROM } = settings;
  const mailer = SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : undefined;

  const stores: Store[] = [];
  if (settings.APP_STORE_BUNDLE_ID && settings.APP_STORE_ROOT_CERTIFICATE)
    stores.push(createAppStore(settings.APP_STORE_BUNDLE_ID, settings.APP_STORE_ROOT_CERTIFICATE));
  if (settings.GOOGLE_PLAY_PACKAGE && settings.GOOGLE_PLAY_KEY_FILE)
    stores.push(
      createGooglePlay(GOOGLE_PLAY_API, settings.GOOGLE_PLAY_PACKAGE, settings.GOOGLE_PLAY_KEY_FILE),
    );

  const log = createLog('info');
  const { port, stop } = await startServer({
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    secret: settings.AUTH_SECRET,
    allowedOrigins: settings.ALLOWED_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    mailer,
    stores,
    log,
  });

  closeWithGrace({ delay: SHUTDOWN_MS, logger: log }, async ({ err, signal }) => {
    log[err ? 'fatal' : 'info']({ err, signal }, 'stopping');
    await stop();
  });
  log.info({ port, mail: Boolean(mailer), stores: stores.map(({ name }) => name) }, 'listening');
}

await main().catch(exitWith);
