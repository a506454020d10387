import type { Tone } from './colors';

/** Red and gray are left out, because they mean "failed" and "inactive". */
const IDENTITY_TONES: readonly Tone[] = ['blue', 'green', 'amber', 'violet', 'teal', 'pink'];

/** Returns a stable tone for a person, room or project. */
export function pickTone(seed: string): Tone {
  const checksum = Array.from(seed).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_TONES[checksum % IDENTITY_TONES.length] ?? 'blue';
}
