// File systems allow 255 bytes per name. The remainder is for the extension and a copy number.
const MAX_STEM_BYTES = 230;

/** Returns the extension with its dot, or an empty string. */
export function getFileExtension(name: string): string {
  return /.(\.[a-z0-9]{1,10})$/i.exec(name)?.[1] ?? '';
}

export function getFileStem(name: string): string {
  return name.slice(0, name.length - getFileExtension(name).length);
}

/** Converts a display name, which may hold any text, to a single path segment that both platforms accept. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[/\\:*?"<>|]|^\./g, '_');
  const encoder = new TextEncoder();
  const stemCharacters = [...getFileStem(safeName)];
  while (encoder.encode(stemCharacters.join('')).length > MAX_STEM_BYTES) stemCharacters.pop();
  return stemCharacters.join('') + getFileExtension(safeName);
}

/** Returns `name`, or "name (2).ext" and so on if it is taken. Shared storage ignores letter case. */
export function findUnusedFileName(name: string, existingNames: string[]): string {
  const takenNames = new Set(existingNames.map((existingName) => existingName.toLowerCase()));
  let candidate = name;
  for (let copyNumber = 2; takenNames.has(candidate.toLowerCase()); copyNumber += 1) {
    candidate = `${getFileStem(name)} (${copyNumber})${getFileExtension(name)}`;
  }
  return candidate;
}
