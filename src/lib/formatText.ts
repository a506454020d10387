const HANGUL_NAME_PATTERN = /^[가-힣]+$/;

/** Joins the parts that are present: "Daily · 3 photos". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "MK" for "Mina Kim". A Hangul name gives its last two syllables, which are usually the given name. */
export function getInitials(name: string): string {
  const words = name.normalize('NFC').trim().split(/\s+/);
  const joinedName = words.join('');
  if (HANGUL_NAME_PATTERN.test(joinedName)) return joinedName.slice(-2);
  const [firstInitial = '', ...otherInitials] = words.map((word) => Array.from(word)[0]);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}
