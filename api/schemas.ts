import * as v from 'valibot';

/** The one-time product's id in both stores. */
export const PREMIUM_PRODUCT_ID = 'premium';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const text = v.string('It must be text.');
const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const idSchema = v.pipe(v.string(), v.uuid());

/** Valibot's own messages quote the input, which may be a password. */
const request = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.object(entries, `Send a JSON object with: ${Object.keys(entries).join(', ')}.`);

const email = v.pipe(
  text,
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter your email address.'),
  v.maxLength(254, 'That email address is too long.'),
  // Valibot's email rule refuses the apostrophe of o'brien@example.com.
  v.regex(
    /^(?:[\w'+-]+\.)*[\w'+-]*[\w+-]@(?:[a-z\d][a-z\d-]*\.)+[a-z]{2,}$/,
    'Enter an email address like name@example.com.',
  ),
);

const password = v.pipe(
  text,
  v.nonEmpty('Enter your password.'),
  v.maxLength(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`),
);

const newPassword = v.pipe(
  password,
  v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
);

const code = v.pipe(
  text,
  v.transform((typed) => typed.normalize('NFKC').replace(/[\s-]/g, '')),
  v.regex(/^\d{6}$/, 'Enter the 6 digits from the email.'),
);

export const signUpSchema = request({ email, password: newPassword });
export const signInSchema = request({ email, password });
export const resetCodeSchema = request({ email });
export const resetPasswordSchema = request({ email, code, password: newPassword });
export const deleteAccountSchema = request({ password });

export const sessionSchema = v.object({ uid: v.string(), email: v.string(), token: v.string() });
export type Session = v.InferOutput<typeof sessionSchema>;

const store = v.pipe(text, v.description('app-store or google-play'));

export const openOrderSchema = request({ store });
export const orderSchema = v.object({ orderId: idSchema, status: v.picklist(['open', 'paid']) });

export const confirmationSchema = request({
  store,
  proof: v.pipe(
    text,
    v.nonEmpty('It must not be empty.'),
    v.description("The App Store's signed transaction, or Google Play's purchase token"),
  ),
});

export const entitlementSchema = v.variant('plan', [
  v.object({ plan: v.literal('premium'), purchasedAt: timestamp }),
  v.object({ plan: v.literal('free'), purchasedAt: v.optional(v.null(), null) }),
]);

export const appStoreNotificationSchema = request({ signedPayload: text });

export const adSchema = v.object({
  id: idSchema,
  description: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Describe the banner, for people who cannot see it.'),
    v.maxLength(200, 'A description has at most 200 characters.'),
  ),
  link: v.pipe(
    v.string(),
    v.trim(),
    v.startsWith('https://', 'The link must start with https://.'),
    v.url('The link is not a web address.'),
  ),
});
export type Ad = v.InferOutput<typeof adSchema>;

/** The body of every reply that is not a success. */
export const refusalSchema = v.object({ code: v.string(), message: v.string() });
