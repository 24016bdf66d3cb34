import type { Authentication, DeviceLock } from '../../ports/DeviceLock';
import type { Files } from '../../ports/Files';

const CREDENTIAL_PATH = 'device/lock-credential';
const FLAGS_OFFSET = 32;
const USER_VERIFIED = 4;
/**
 * A lost credential looks the same as a cancelled prompt. So every third try in a row makes a new
 * one, which takes the same screen lock to pass.
 */
const TRIES_PER_CREDENTIAL = 3;

const randomBytes = () => crypto.getRandomValues(new Uint8Array(32));

/** A browser may answer without having verified the user, and say so only in this flag. */
function verifiedUser(authenticatorData: ArrayBuffer): boolean {
  return (new DataView(authenticatorData).getUint8(FLAGS_OFFSET) & USER_VERIFIED) !== 0;
}

/** WebAuthn's platform authenticator, with user verification. */
export function createBrowserDeviceLock(files: Files): DeviceLock {
  let prompt = new AbortController();
  let tries = 0;

  const isAvailable = async () =>
    'PublicKeyCredential' in window &&
    (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable());

  const isEnrolled = async () => Boolean(await files.size(CREDENTIAL_PATH));

  async function register(signal: AbortSignal): Promise<boolean> {
    const { rawId, response } = (await navigator.credentials.create({
      signal,
      publicKey: {
        challenge: randomBytes(),
        rp: { name: 'Photo Organizer' },
        user: { id: randomBytes(), name: 'Locked projects', displayName: 'Locked projects' },
        pubKeyCredParams: [-7, -257].map((alg) => ({ type: 'public-key', alg })),
        authenticatorSelection: { authenticatorAttachment: 'platform', userVerification: 'required' },
      },
    })) as PublicKeyCredential;
    if (!verifiedUser((response as AuthenticatorAttestationResponse).getAuthenticatorData())) return false;
    await files.write(CREDENTIAL_PATH, new Uint8Array(rawId));
    return true;
  }

  async function verify(signal: AbortSignal): Promise<boolean> {
    const stored = await files.open(CREDENTIAL_PATH);
    const { response } = (await navigator.credentials.get({
      signal,
      publicKey: {
        challenge: randomBytes(),
        allowCredentials: [
          { type: 'public-key', id: await stored.read(0, stored.size), transports: ['internal'] },
        ],
        userVerification: 'required',
      },
    })) as PublicKeyCredential;
    return verifiedUser((response as AuthenticatorAssertionResponse).authenticatorData);
  }

  async function authenticate(): Promise<Authentication> {
    prompt.abort();
    prompt = new AbortController();
    const { signal } = prompt;
    if (!(await isAvailable())) return 'unavailable';
    try {
      const renew = ++tries % TRIES_PER_CREDENTIAL === 0 || !(await isEnrolled());
      const passed = await (renew ? register(signal) : verify(signal));
      if (passed) tries = 0;
      return passed ? 'passed' : 'cancelled';
    } catch (failure) {
      if (failure instanceof DOMException && ['NotAllowedError', 'AbortError'].includes(failure.name))
        return 'cancelled';
      throw failure;
    }
  }

  return {
    isAvailable,
    authenticate,
    enrol: async () => ((await isAvailable()) && (await isEnrolled()) ? 'passed' : authenticate()),
    // A browser has no app switcher to hide from, and the pictures' addresses go with their views.
    shieldScreen: () => Promise.resolve(),
  };
}
