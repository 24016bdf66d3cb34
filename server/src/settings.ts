import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';

/** A text setting that `read` turns into its value, or throws on. */
function parsed<T>(expected: string, read: (text: string) => T) {
  function isReadable(text: string) {
    try {
      read(text);
      return true;
    } catch {
      return false;
    }
  }
  return v.pipe(v.string(), v.check(isReadable, `must be ${expected}`), v.transform(read));
}

const wholeNumber = (max: number) =>
  parsed(
    `a whole number from 0 to ${max}`,
    v.parser(v.pipe(v.string(), v.digits(), v.toNumber(), v.maxValue(max))),
  );

const address = (scheme: RegExp) => v.parser(v.pipe(v.string(), v.regex(scheme), v.url()));

const serviceAccountKey = v.object({
  client_email: v.string(),
  private_key: v.pipe(
    v.string(),
    v.transform((pem) => createPrivateKey(pem)),
  ),
  token_uri: v.pipe(v.string(), v.url()),
});
export type ServiceAccountKey = v.InferOutput<typeof serviceAccountKey>;

export const databaseSettings = v.object(
  { DATABASE_URL: parsed('like postgres://user:password@host/database', address(/^postgres(ql)?:\/\//)) },
  'is not set',
);

const PAIRS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_ROOT_CERTIFICATE'],
  ['GOOGLE_PLAY_PACKAGE', 'GOOGLE_PLAY_KEY_FILE'],
] as const;

export const serverSettings = v.pipe(
  v.object(
    {
      ...databaseSettings.entries,
      PORT: wholeNumber(65535),
      AUTH_SECRET: v.pipe(v.string(), v.minLength(32, 'must be at least 32 random characters')),
      HOST: v.optional(v.string()),
      TRUSTED_PROXIES: v.optional(wholeNumber(10), '0'),
      ALLOWED_ORIGINS: v.optional(
        parsed('a list like https://a.example,https://b.example', (list) =>
          (list.match(/[^\s,]+/g) ?? []).map((site) => new URL(address(/^https?:\/\//i)(site)).origin),
        ),
        '',
      ),
      SMTP_URL: v.optional(parsed('like smtps://user:password@host', address(/^smtps?:\/\//))),
      MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'must hold an email address'))),
      APP_STORE_BUNDLE_ID: v.optional(v.string()),
      APP_STORE_ROOT_CERTIFICATE: v.optional(
        parsed('the path of a certificate file', (file) => new X509Certificate(readFileSync(file))),
      ),
      GOOGLE_PLAY_PACKAGE: v.optional(v.string()),
      GOOGLE_PLAY_KEY_FILE: v.optional(
        parsed("the path of a service account's JSON key", (file) =>
          v.parse(serviceAccountKey, JSON.parse(readFileSync(file, 'utf8'))),
        ),
      ),
    },
    'is not set',
  ),
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    for (const pair of PAIRS) {
      const given = pair.find((name) => dataset.value[name]);
      const missing = pair.find((name) => !dataset.value[name]);
      if (given && missing) addIssue({ message: `${missing} must be set together with ${given}` });
    }
  }),
);

/** Throws one line that names the first bad setting, and never its value. A blank one counts as unset. */
export function readSettings<Schema extends v.GenericSchema>(schema: Schema, environment = process.env) {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()] as const] : [],
  );
  const result = v.safeParse(schema, Object.fromEntries(given), { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`${v.getDotPath(issue) ?? ''} ${issue.message}.`.trim());
}
