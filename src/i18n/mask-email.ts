/**
 * Returns "o•••@p•••.test" for "owner@parapet.test": enough for its owner to recognize. The mask has a fixed
 * length, so that it does not disclose the address's.
 */
export function maskEmail(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const topLevelDomain = /\.[^.]*$/.exec(domain)?.[0] ?? '';
  return `${maskText(localPart)}@${maskText(domain)}${topLevelDomain}`;
}

function maskText([firstCharacter = '']: string): string {
  return `${firstCharacter}•••`;
}
