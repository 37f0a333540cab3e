import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { assertReceipt, createInvalidReceiptError } from './receiptVerifier.ts';

const RECEIPT_SIGNING_EXTENSION = '1.2.840.113635.100.6.11.1';
const DEVELOPER_RELATIONS_EXTENSION = '1.2.840.113635.100.6.2.1';

/** `x5c` lists the leaf, the intermediate and the root. Only the configured root is trusted, never the third entry. */
const headerSchema = z.object({ x5c: z.array(z.base64()).length(3) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

interface SignedData {
  leaf: X509Certificate;
  intermediate: X509Certificate;
  payload: z.infer<typeof payloadSchema>;
}

function decodeSignedData(jws: string): SignedData {
  try {
    const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
    const [leaf, intermediate] = x5c.map((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')));
    return { leaf, intermediate, payload: payloadSchema.parse(decodeJwt(jws)) };
  } catch {
    throw createInvalidReceiptError('it is not a JWS with a signedDate and a chain of 3 certificates');
  }
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, objectId: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(objectId) !== null;
}

function isValidAt(certificate: X509Certificate, time: number): boolean {
  return Date.parse(certificate.validFrom) <= time && time <= Date.parse(certificate.validTo);
}

/** Returns the payload of a JWS that the App Store signed, after checking its chain to `root` and its signature. */
export async function verifyAppleSignedData(jws: string, root: X509Certificate): Promise<unknown> {
  const { leaf, intermediate, payload } = decodeSignedData(jws);
  assertReceipt(
    isIssuedBy(intermediate, root) && isIssuedBy(leaf, intermediate),
    'its chain does not lead to the configured root certificate',
  );
  assertReceipt(
    hasExtension(intermediate, DEVELOPER_RELATIONS_EXTENSION),
    `the intermediate certificate lacks extension ${DEVELOPER_RELATIONS_EXTENSION}`,
  );
  assertReceipt(
    hasExtension(leaf, RECEIPT_SIGNING_EXTENSION),
    `the leaf certificate lacks extension ${RECEIPT_SIGNING_EXTENSION}`,
  );
  // A yearly subscription can outlast the certificate that signed it.
  assertReceipt(
    [leaf, intermediate, root].every((certificate) => isValidAt(certificate, payload.signedDate)),
    'a certificate was not valid at signedDate',
  );

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] }).catch(() => {
    throw createInvalidReceiptError('its signature does not match the leaf certificate');
  });
  return payload;
}
