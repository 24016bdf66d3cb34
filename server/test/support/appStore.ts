import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { randomInt } from 'node:crypto';

export const BUNDLE_ID = 'app.photoorganizer';
export const PURCHASED_AT = '2025-03-02T10:00:00.000Z';
const ASN1_NULL = new Uint8Array([5, 0]);

async function certify(name, { issuer, ca, marker, notAfter = new Date('2026-01-01') }) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2025-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [
      new BasicConstraintsExtension(ca),
      ...(marker ? [new Extension(marker, false, ASN1_NULL)] : []),
    ],
  });
  return { keys, certificate };
}

/** Signs as the App Store does, with a chain of its own. The arguments spoil a link, or share a root. */
export async function appStoreDouble({ root, intermediate: middle, signer: leaf } = {}) {
  root ??= await certify('Root', { ca: true });
  const intermediate = await certify('Intermediate', {
    issuer: root,
    ca: true,
    marker: '1.2.840.113635.100.6.2.1',
    ...middle,
  });
  const signer = await certify('Signer', {
    issuer: intermediate,
    ca: false,
    marker: '1.2.840.113635.100.6.11.1',
    ...leaf,
  });
  const x5c = [signer, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  let clock = Date.parse(PURCHASED_AT);
  const sign = (payload) =>
    new SignJWT({ signedDate: ++clock, ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(signer.keys.privateKey);

  return {
    root,
    rootPem: root.certificate.toString('pem'),
    confirmation: async (transaction) => ({ store: 'app-store', proof: await sign(transaction) }),
    async notification(notificationType, transaction) {
      const data = { bundleId: BUNDLE_ID, signedTransactionInfo: transaction && (await sign(transaction)) };
      return { signedPayload: await sign({ notificationType, version: '2.0', data }) };
    },
  };
}

export function transaction(fields = {}) {
  const id = String(randomInt(2 ** 47));
  return {
    transactionId: id,
    originalTransactionId: id,
    bundleId: BUNDLE_ID,
    productId: 'premium',
    type: 'Non-Consumable',
    environment: 'Production',
    purchaseDate: Date.parse(PURCHASED_AT),
    originalPurchaseDate: Date.parse(PURCHASED_AT),
    ...fields,
  };
}
