import { createTransport } from 'nodemailer';

export type Mailer = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

// The app gives up on a request after 20 s.
const TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return (mail) => transport.sendMail({ ...mail, from });
}
