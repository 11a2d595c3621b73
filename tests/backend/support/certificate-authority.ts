import 'reflect-metadata';
import * as x509 from '@peculiar/x509';
import * as asn1 from 'asn1js';
import { createHash, KeyObject, sign } from 'node:crypto';
import { DAY_MS } from '../../support/durations';
import { signJwt } from './sign-jwt';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const BASIC_OCSP_RESPONSE_OID = '1.3.6.1.5.5.7.48.1.1';
const ECDSA_WITH_SHA256_OID = '1.2.840.10045.4.3.2';
const SHA256_OID = '2.16.840.1.101.3.4.2.1';
const CONTEXT_SPECIFIC_CLASS = 3;

interface Identity {
  certificate: x509.X509Certificate;
  keys: CryptoKeyPair;
}

export interface CertificateAuthority {
  rootCertificatePem: string;
  /** DER responses, by the last path segment of a certificate's OCSP URL. */
  ocspResponses: Record<string, Buffer>;
  signPayload: (payload: object) => string;
  signWithRevokedCertificate: (payload: object) => string;
}

async function issueIdentity(name: string, issuer: Identity | null, extensions: x509.Extension[]): Promise<Identity> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(Date.now() - DAY_MS),
    notAfter: new Date(Date.now() + DAY_MS),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, keys };
}

const createSequence = (...value: asn1.AsnType[]) => new asn1.Sequence({ value });
const createOid = (value: string) => new asn1.ObjectIdentifier({ value });
const createTagged = (tagNumber: number, value: asn1.AsnType) =>
  new asn1.Constructed({ idBlock: { tagClass: CONTEXT_SPECIFIC_CLASS, tagNumber }, value: [value] });
const createDigest = (data: ArrayBuffer) =>
  new asn1.OctetString({ valueHex: createHash('sha256').update(Buffer.from(data)).digest() });
const createTime = (offsetMs: number) =>
  new asn1.GeneralizedTime({ valueDate: new Date(Math.floor(Date.now() / 1000) * 1000 + offsetMs) });

/** Returns an RFC 6960 response about `subject`, signed by a responder that `issuer` delegates to, as Apple's is. */
async function createOcspResponse(subject: Identity, issuer: Identity, status: 'good' | 'revoked'): Promise<Buffer> {
  const responder = await issueIdentity('responder', issuer, [
    new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.ocspSigning]),
  ]);
  const certificateId = createSequence(
    createSequence(createOid(SHA256_OID), new asn1.Null()),
    createDigest(issuer.certificate.subjectName.toArrayBuffer()),
    createDigest(await crypto.subtle.exportKey('raw', issuer.keys.publicKey)),
    asn1.Integer.fromBigInt(`0x${subject.certificate.serialNumber}`),
  );
  const certificateStatus =
    status === 'good'
      ? new asn1.Primitive({ idBlock: { tagClass: CONTEXT_SPECIFIC_CLASS, tagNumber: 0 } })
      : createTagged(1, createTime(0));
  const responseData = createSequence(
    createTagged(1, asn1.fromBER(responder.certificate.subjectName.toArrayBuffer()).result),
    createTime(0),
    createSequence(
      createSequence(certificateId, certificateStatus, createTime(-DAY_MS), createTagged(0, createTime(DAY_MS))),
    ),
  );
  const signature = sign('sha256', Buffer.from(responseData.toBER()), KeyObject.from(responder.keys.privateKey));
  const basicResponse = createSequence(
    responseData,
    createSequence(createOid(ECDSA_WITH_SHA256_OID)),
    new asn1.BitString({ valueHex: signature }),
    createTagged(0, createSequence(asn1.fromBER(responder.certificate.rawData).result)),
  );
  const responseBytes = createSequence(
    createOid(BASIC_OCSP_RESPONSE_OID),
    new asn1.OctetString({ valueHex: basicResponse.toBER() }),
  );
  return Buffer.from(createSequence(new asn1.Enumerated({ value: 0 }), createTagged(0, responseBytes)).toBER());
}

/** Creates a chain with the extensions of Apple's, whose revocation status is served under `ocspUrl`. */
export async function createCertificateAuthority(ocspUrl: string): Promise<CertificateAuthority> {
  const caExtension = new x509.BasicConstraintsExtension(true, undefined, true);
  const createExtensions = (name: string, oid: string) => [
    new x509.Extension(oid, false, new asn1.Null().toBER()),
    new x509.AuthorityInfoAccessExtension({ ocsp: [`${ocspUrl}/${name}`] }),
  ];
  const root = await issueIdentity('root', null, [caExtension]);
  const intermediate = await issueIdentity('intermediate', root, [
    caExtension,
    ...createExtensions('intermediate', APPLE_INTERMEDIATE_OID),
  ]);
  const leaf = await issueIdentity('leaf', intermediate, createExtensions('leaf', APPLE_LEAF_OID));
  const revokedLeaf = await issueIdentity('revoked', intermediate, createExtensions('revoked', APPLE_LEAF_OID));

  function createSigner(signer: Identity): (payload: object) => string {
    const x5c = [signer, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
    return (payload) =>
      signJwt({ x5c }, { signedDate: Date.now(), ...payload }, KeyObject.from(signer.keys.privateKey));
  }

  return {
    rootCertificatePem: root.certificate.toString('pem'),
    ocspResponses: {
      intermediate: await createOcspResponse(intermediate, root, 'good'),
      leaf: await createOcspResponse(leaf, intermediate, 'good'),
      revoked: await createOcspResponse(revokedLeaf, intermediate, 'revoked'),
    },
    signPayload: createSigner(leaf),
    signWithRevokedCertificate: createSigner(revokedLeaf),
  };
}
