import { createTransport } from 'nodemailer';

export type Mailer = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

// The app gives up on a request after 20 s.
const TIMEOUT_MS = 10_000;

/** The failure is logged, and a mail server's reply often quotes the recipient. */
function withoutAddress(failure: unknown): never {
  const { code, command, responseCode } = failure as Record<string, unknown>;
  throw new Error(`SMTP failed: ${JSON.stringify({ code, command, responseCode })}`);
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return (mail) => transport.sendMail({ ...mail, from }).catch(withoutAddress);
}
