import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/**
 * Hermes computes the hash on the JavaScript thread, so a server-grade count would block sign-in
 * for minutes. The verifier's main protection is the secure store that holds it.
 */
const ITERATION_COUNT = 2_000;

export interface PasswordVerifier {
  salt: string;
  iterationCount: number;
  hash: string;
}

export function createPasswordVerifier(password: string, salt: string): PasswordVerifier {
  return {
    salt,
    iterationCount: ITERATION_COUNT,
    hash: hashPassword(password, salt, ITERATION_COUNT),
  };
}

export function verifyPassword(password: string, verifier: PasswordVerifier): boolean {
  return hashPassword(password, verifier.salt, verifier.iterationCount) === verifier.hash;
}

function hashPassword(password: string, salt: string, iterationCount: number): string {
  return bytesToHex(pbkdf2(sha256, password, salt, { c: iterationCount, dkLen: 32 }));
}
