// The header of an age file with a passphrase: https://age-encryption.org/v1
import { UserError } from '../../domain/errors';
import type { Cryptography } from '../../ports/Cryptography';
import { joinBytes, tagAt, tagBytes, type Bytes } from '../binary';

export const VERSION = 'age-encryption.org/v1';
export const MAX_HEADER_SIZE = 256;

/** age's own default: 256 MB of memory. */
const WORK_FACTOR = 18;
/** 1 GB. A file may not ask for more. */
const MAX_WORK_FACTOR = 20;

const base64Of = (length: number) => `([A-Za-z0-9+/]{${Math.ceil((length * 4) / 3)}})`;
const HEADER = new RegExp(
  `^(${VERSION}\n-> scrypt ${base64Of(16)} ([1-9]\\d?)\n${base64Of(32)}\n---) ${base64Of(32)}\n`,
);
const ZERO_NONCE = new Uint8Array(12);

const encode = (bytes: Bytes) => btoa(tagAt(bytes, 0, bytes.length)).replace(/=+$/, '');
const decode = (text: string) => tagBytes(atob(text.padEnd(Math.ceil(text.length / 4) * 4, '=')));

const unreadable = () => new UserError('This file is damaged, or was not encrypted with a passphrase.');

function wrappingKey(cryptography: Cryptography, passphrase: string, salt: Bytes, workFactor: number) {
  const labelled = joinBytes([tagBytes(`${VERSION}/scrypt`), salt]);
  return cryptography.scrypt(new TextEncoder().encode(passphrase), labelled, workFactor);
}

async function macOf(cryptography: Cryptography, fileKey: Bytes, signed: string) {
  const key = await cryptography.hkdfSha256(fileKey, new Uint8Array(), 'header');
  return encode(await cryptography.hmacSha256(key, tagBytes(signed)));
}

export async function writeHeader(
  cryptography: Cryptography,
  fileKey: Bytes,
  passphrase: string,
): Promise<Bytes> {
  const salt = cryptography.randomBytes(16);
  const key = await wrappingKey(cryptography, passphrase, salt, WORK_FACTOR);
  const wrapped = joinBytes(await cryptography.seal(key, [{ nonce: ZERO_NONCE, bytes: fileKey }]));
  const signed = `${VERSION}\n-> scrypt ${encode(salt)} ${WORK_FACTOR}\n${encode(wrapped)}\n---`;
  return tagBytes(`${signed} ${await macOf(cryptography, fileKey, signed)}\n`);
}

/** Null if the passphrase is wrong. */
export async function readHeader(
  cryptography: Cryptography,
  head: Bytes,
  passphrase: string,
): Promise<{ fileKey: Bytes; size: number } | null> {
  const match = HEADER.exec(tagAt(head, 0, MAX_HEADER_SIZE));
  if (!match) throw unreadable();
  const [whole, signed = '', salt = '', workFactor, wrapped = '', mac] = match;
  if (Number(workFactor) > MAX_WORK_FACTOR) {
    throw new UserError(
      'Opening this file would take over 1 GB of memory. Decrypt it with age on a computer first.',
    );
  }
  const key = await wrappingKey(cryptography, passphrase, decode(salt), Number(workFactor));
  const [fileKey] = (await cryptography.unseal(key, [{ nonce: ZERO_NONCE, bytes: decode(wrapped) }])) ?? [];
  if (!fileKey) return null;
  if (mac !== (await macOf(cryptography, fileKey, signed))) throw unreadable();
  return { fileKey, size: whole.length };
}
