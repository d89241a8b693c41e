import { createHash, type KeyObject, sign, verify } from 'node:crypto';

export interface FirmwareManifest {
  version: string;
  sha256: string;
  signature: string;
}

function formatSignedText(
  model: string,
  version: string,
  sha256: string,
): Buffer {
  return Buffer.from(`${model}\n${version}\n${sha256}`);
}

function computeSha256(file: Buffer): string {
  return createHash('sha256').update(file).digest('hex');
}

export function signFirmware(
  file: Buffer,
  model: string,
  version: string,
  privateKey: KeyObject,
): FirmwareManifest {
  const sha256 = computeSha256(file);
  const signature = sign(
    null,
    formatSignedText(model, version, sha256),
    privateKey,
  ).toString('base64');
  return { version, sha256, signature };
}

/** `model` is the station's own, so the signature of another model's file does not match. */
export function findFirmwareDefect(
  file: Buffer,
  model: string,
  { version, sha256, signature }: FirmwareManifest,
  publicKey: KeyObject,
): 'hash_mismatch' | 'signature_invalid' | null {
  if (computeSha256(file) !== sha256) {
    return 'hash_mismatch';
  }
  const isAuthentic = verify(
    null,
    formatSignedText(model, version, sha256),
    publicKey,
    Buffer.from(signature, 'base64'),
  );
  return isAuthentic ? null : 'signature_invalid';
}
