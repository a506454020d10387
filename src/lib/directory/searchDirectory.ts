import type { MemberView } from '@/api/generated/types.gen';

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const LATIN_ACCENT_PATTERN = /[\u0300-\u036f]/g;
/** iOS keyboards and word processors replace the straight apostrophe with these. */
const CURLY_APOSTROPHE_PATTERN = /[‘’]/g;
const HANGUL_INITIAL_PATTERN = /[\u1100-\u1112]/g;
/** A number copied from the phone's contacts has typographic dashes and invisible direction marks. */
const PHONE_QUERY_PATTERN = /^[\d\s+()./\u200e-\u2015\u202a-\u202e-]+$/;
/** A shorter stored number is an extension, which could end any longer query by chance. */
const MIN_NATIONAL_NUMBER_LENGTH = 7;

type SearchKeys = { name: string; text: string };

/** NFKD also splits Hangul into letters, so a syllable that is still being composed matches. */
function foldText(text: string): string {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text.normalize('NFKD').replace(LATIN_ACCENT_PATTERN, '').replace(CURLY_APOSTROPHE_PATTERN, "'").toLowerCase();
}

/** Drops leading zeros, which the international spelling of a number omits. */
function getSignificantDigits(phone: string): string {
  return phone.replace(/\D/g, '').replace(/^0+/, '');
}

const keysByMember = new WeakMap<MemberView, SearchKeys>();

function getSearchKeys(member: MemberView): SearchKeys {
  let keys = keysByMember.get(member);
  if (!keys) {
    const foldedName = foldText(member.name);
    // Korean names are commonly searched by their initial consonants.
    const name = `${foldedName} ${foldedName.match(HANGUL_INITIAL_PATTERN)?.join('') ?? ''}`;
    const text = `${name} ${foldText([member.title, member.email].join(' '))}`;
    keys = { name, text };
    keysByMember.set(member, keys);
  }
  return keys;
}

function splitTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

function includesTerms(text: string, terms: string[]): boolean {
  return terms.every((term) => text.includes(term));
}

function matchesPhone(phone: string, queryDigits: string): boolean {
  const phoneDigits = getSignificantDigits(phone);
  return (
    phoneDigits.includes(queryDigits) ||
    (phoneDigits.length >= MIN_NATIONAL_NUMBER_LENGTH && queryDigits.endsWith(phoneDigits))
  );
}

/** Finds members by name, title, email or phone number. Those whose name matches come first. */
export function searchMembers(members: readonly MemberView[], query: string): MemberView[] {
  const terms = splitTerms(query);
  const queryDigits = PHONE_QUERY_PATTERN.test(query) ? getSignificantDigits(query) : '';
  const nameMatches: MemberView[] = [];
  const otherMatches: MemberView[] = [];
  for (const member of members) {
    const { name, text } = getSearchKeys(member);
    const hasPhoneMatch = queryDigits !== '' && member.phones.some((phone) => matchesPhone(phone, queryDigits));
    if (includesTerms(name, terms)) nameMatches.push(member);
    else if (hasPhoneMatch || includesTerms(text, terms)) otherMatches.push(member);
  }
  return [...nameMatches, ...otherMatches];
}

export function searchMembersByName(members: readonly MemberView[], query: string): MemberView[] {
  const terms = splitTerms(query);
  return members.filter((member) => includesTerms(getSearchKeys(member).name, terms));
}

export function searchByName<Item extends { name: string }>(items: readonly Item[], query: string): Item[] {
  const terms = splitTerms(query);
  return items.filter(({ name }) => includesTerms(foldText(name), terms));
}
