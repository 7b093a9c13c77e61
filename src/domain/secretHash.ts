import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

/** scrypt's N. It is far below a server's cost, because Hermes interprets the hash without a JIT. */
const SCRYPT_COST = 2 ** 10;
const SALT_BYTE_COUNT = 16;
const YIELD_INTERVAL_MS = 100;

export interface SecretHash {
  salt: string;
  cost: number;
  digest: string;
}

async function computeDigest(
  secret: string,
  salt: string,
  cost: number,
): Promise<string> {
  const options = { N: cost, r: 8, p: 1, asyncTick: YIELD_INTERVAL_MS };
  return bytesToHex(await scryptAsync(secret, salt, options));
}

export async function hashSecret(secret: string): Promise<SecretHash> {
  const salt = bytesToHex(randomBytes(SALT_BYTE_COUNT));
  const digest = await computeDigest(secret, salt, SCRYPT_COST);
  return { salt, cost: SCRYPT_COST, digest };
}

export async function verifySecret(
  secret: string,
  { salt, cost, digest }: SecretHash,
): Promise<boolean> {
  return (await computeDigest(secret, salt, cost)) === digest;
}
