import { i18n } from '@/i18n';

/** "Mina Kim, Omar Haddad", or "Mina Kim, Omar Haddad and 3 others" past `maxNameCount`. */
export function formatNames(members: readonly { name: string }[], maxNameCount = 2): string {
  const names = members
    .slice(0, maxNameCount)
    .map(({ name }) => name)
    .join(', ');
  const count = members.length - maxNameCount;
  return count > 0 ? i18n.t('editor:members.namesAndOthers', { names, count }) : names;
}

/** "Mina" for "Mina Kim". */
export function getShortName(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** "Mina, Omar": the first word of each name, where space is short. */
export function formatShortNames(members: readonly { name: string }[], maxNameCount?: number): string {
  return formatNames(
    members.map(({ name }) => ({ name: getShortName(name) })),
    maxNameCount,
  );
}
