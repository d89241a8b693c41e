/** Public values for a server on loopback. Never use them in a deployment. */
import { createPrivateKey, createPublicKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const ED25519_KEY_BYTES = 32;

export const JWT_SECRET = 'development-only-jwt-secret-0123456789';
export const ADMIN_TOKEN = 'development-only-admin-token-0123456789';

export const FIRMWARE_PRIVATE_KEY = createPrivateKey(
  readFileSync(path.join(__dirname, 'dev-firmware-key.pem')),
);
export const FIRMWARE_PUBLIC_KEY = createPublicKey(FIRMWARE_PRIVATE_KEY);
export const FIRMWARE_PUBLIC_KEY_BASE64 = FIRMWARE_PUBLIC_KEY.export({
  type: 'spki',
  format: 'der',
})
  .subarray(-ED25519_KEY_BYTES)
  .toString('base64');
