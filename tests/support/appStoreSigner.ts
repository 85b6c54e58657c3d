import { generateKeyPairSync, X509Certificate, type KeyPairKeyObjectResult } from 'node:crypto';

import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

/** Apple's library requires these extensions on the two lower certificates of a chain. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

interface Identity extends KeyPairKeyObjectResult {
  name: string;
}

function createIdentity(name: string): Identity {
  return { name, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) };
}

function issueCertificate(subject: Identity, issuer: Identity, extensionOids: string[]) {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${subject.name}` },
    issuer: { str: `/CN=${issuer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    cakey: issuer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    sigalg: 'SHA256withECDSA',
    ext: [
      { extname: 'basicConstraints', cA: true },
      ...extensionOids.map(oid => ({ extname: oid, extn: '0500' })),
    ],
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

/** Signs payloads in the App Store's JWS format, under a newly generated root certificate. */
export function createAppStoreSigner() {
  const [root, intermediate, leaf] = ['Root', 'Intermediate', 'Leaf'].map(createIdentity);
  const rootCertificate = issueCertificate(root, root, []);
  const x5c = [
    issueCertificate(leaf, intermediate, [LEAF_OID]),
    issueCertificate(intermediate, root, [INTERMEDIATE_OID]),
    rootCertificate,
  ].map(certificate => certificate.toString('base64'));
  return {
    rootCertificate,
    signPayload: (payload: Record<string, unknown>) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
