import 'reflect-metadata'; // for @peculiar/x509
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { X509Certificate } from 'node:crypto';
import * as v from 'valibot';

// Apple's root also vouches for every developer's certificates. These extensions mark the App Store's own.
const SIGNER_EXTENSION = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION = '1.2.840.113635.100.6.2.1';

const encodedCertificate = v.pipe(
  v.string(),
  v.transform((base64) => new X509Certificate(Buffer.from(base64, 'base64'))),
);

// The third is the sender's copy of the root, which proves nothing.
const chainSchema = v.strictTuple([encodedCertificate, encodedCertificate, v.string()]);

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const hasExtension = (certificate: X509Certificate, id: string) =>
  new ParsedCertificate(certificate.toString()).getExtension(id) !== null;

const isValidAt = (certificate: X509Certificate, time: number) =>
  Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);

/** The payload of a JWS. Throws unless the App Store signed it, by a chain that ends at `root`. */
export async function readSigned(jws: string, root: X509Certificate): Promise<unknown> {
  const [signer, intermediate] = v.parse(chainSchema, decodeProtectedHeader(jws).x5c);
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(signer, intermediate))
    throw new Error('The chain does not lead to the trusted root');
  if (!hasExtension(intermediate, INTERMEDIATE_EXTENSION) || !hasExtension(signer, SIGNER_EXTENSION))
    throw new Error("The chain is not the App Store's");
  await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });

  // A purchase outlives the certificate that signed it, so the time that counts is the signature's.
  const payload = v.parse(v.looseObject({ signedDate: v.number() }), decodeJwt(jws));
  if (![signer, intermediate, root].every((certificate) => isValidAt(certificate, payload.signedDate)))
    throw new Error('A certificate was not valid at the time of signing');
  return payload;
}
