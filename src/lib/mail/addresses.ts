import type { MemberView } from '@/api/generated/types.gen';
import type { DirectoryIndex } from '@/lib/directory/directoryIndex';

const ADDRESS_PATTERN = /^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/;
const SEPARATOR_PATTERN = /[,;\n]/;
/** `Mina Kim <address>` or `"Kim, Mina" <address>`, as mail apps copy a recipient. */
const NAMED_ADDRESS_PATTERN = /(^|[,;\n])\s*(?:"[^"]*"\s*|[^,;\n<>@]*)<([^<>]*)>/g;

export function isEmailAddress(text: string): boolean {
  return ADDRESS_PATTERN.test(text);
}

/** Splits typed or pasted text into entries. An entry that is not an address is kept, so that the form can name it. */
export function parseAddresses(text: string): string[] {
  return text
    .replaceAll('>', '>,')
    .replace(NAMED_ADDRESS_PATTERN, '$1$2')
    .split(SEPARATOR_PATTERN)
    .map((entry) => entry.trim().replace(/^mailto:/i, ''))
    .filter(Boolean)
    .flatMap((entry) => {
      const words = entry.split(/\s+/);
      return words.every(isEmailAddress) ? words : [entry];
    });
}

export function hasOnlyAddresses(text: string): boolean {
  return parseAddresses(text).every(isEmailAddress);
}

/** A space ends an address but not a name, for which suggestions continue. */
export function isEntryFinished(text: string): boolean {
  return SEPARATOR_PATTERN.test(text) || (/[\s>]/.test(text) && hasOnlyAddresses(text));
}

export function includesAddress(addresses: readonly string[], address: string): boolean {
  return addresses.some((candidate) => candidate.toLowerCase() === address.toLowerCase());
}

export function removeDuplicateAddresses(addresses: readonly string[]): string[] {
  return [...new Map(addresses.map((address) => [address.toLowerCase(), address])).values()];
}

const addressIndexesByDirectory = new WeakMap<DirectoryIndex, Map<string, MemberView>>();

export function findMemberByAddress(directory: DirectoryIndex | undefined, address: string): MemberView | undefined {
  if (!directory) return undefined;
  const membersByAddress =
    addressIndexesByDirectory.get(directory) ??
    new Map(Array.from(directory.membersById.values(), (member) => [member.mailAddress, member]));
  addressIndexesByDirectory.set(directory, membersByAddress);
  return membersByAddress.get(address.toLowerCase());
}

export function getAddressName(directory: DirectoryIndex | undefined, address: string): string {
  return findMemberByAddress(directory, address)?.name ?? address;
}
