import { generateKeyPairSync, X509Certificate, type KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

import { TEST_NOW_MS } from '../../../support/fakeClock';

const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
/** The marker extensions that Apple's library requires, each with an ASN.1 NULL value. */
const INTERMEDIATE_EXTENSION = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_EXTENSION = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

function issueCertificate(
  name: string,
  extensions: { extname: string }[],
  issuer?: { name: string; privateKey: KeyObject },
) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signer = issuer ?? { name, privateKey };
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${signer.name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Creates a root, an intermediate and a leaf certificate, and signs as the App Store does. */
export function createCertificateAuthority() {
  const root = issueCertificate('Test root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Test issuer',
    [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = issueCertificate('Test signer', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      new SignJWT({ signedDate: TEST_NOW_MS, ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
