import { Buffer } from 'node:buffer';
import { X509Certificate } from 'node:crypto';
import { OctetString } from 'asn1js';
import {
  AlgorithmIdentifier,
  Certificate,
  ContentInfo,
  EncapsulatedContentInfo,
  IssuerAndSerialNumber,
  SignedData,
  SignerInfo,
} from 'pkijs';

const SHA_256 = '2.16.840.1.101.3.4.2.1';
const ECDSA_WITH_SHA_256 = '1.2.840.10045.4.3.2';

/**
 * Wraps a device's signature as detached CMS, in DER. There are no signed attributes, so the
 * signature is over the file itself, just as the device made it, and no key is needed here.
 */
export function detachedSignature(
  signature: Uint8Array,
  certificatePem: string,
): Buffer {
  const certificate = Certificate.fromBER(
    new Uint8Array(new X509Certificate(certificatePem).raw),
  );
  const digestAlgorithm = new AlgorithmIdentifier({ algorithmId: SHA_256 });
  const signed = new SignedData({
    version: 1,
    digestAlgorithms: [digestAlgorithm],
    encapContentInfo: new EncapsulatedContentInfo({
      eContentType: ContentInfo.DATA,
    }),
    certificates: [certificate],
    signerInfos: [
      new SignerInfo({
        version: 1,
        sid: new IssuerAndSerialNumber({
          issuer: certificate.issuer,
          serialNumber: certificate.serialNumber,
        }),
        digestAlgorithm,
        signatureAlgorithm: new AlgorithmIdentifier({
          algorithmId: ECDSA_WITH_SHA_256,
        }),
        signature: new OctetString({ valueHex: new Uint8Array(signature) }),
      }),
    ],
  });
  const envelope = new ContentInfo({
    contentType: ContentInfo.SIGNED_DATA,
    content: signed.toSchema(),
  });
  return Buffer.from(envelope.toSchema().toBER());
}
