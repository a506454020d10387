import { getRandomValues } from 'expo-crypto';

/** 32 symbols without l, o, 0 and 1, which are easily confused. */
const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from(getRandomValues(new Uint8Array(GROUP_LENGTH)), (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** The phone generates the password, so a lost response cannot lose it. */
export function generateTemporaryPassword(): string {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}
