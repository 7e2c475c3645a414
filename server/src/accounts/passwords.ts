import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in whether they send an accented letter as one code point or two. */
const UNICODE_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
