import { replaceControlCharacters } from './control-characters';
import { reasons } from './en/reasons';
import { i18n } from './i18n';

const KNOWN_IDS = new Set(Object.keys(reasons));

function isKnownId(id: string): id is keyof typeof reasons {
  return KNOWN_IDS.has(id);
}

/** A rule that is newer than this build can have a reason without a string here, so it brings its own `text`. */
export function getReasonText({ id, text }: { id: string; text: string | null }): string {
  return isKnownId(id) ? i18n.t(`reasons.${id}`) : replaceControlCharacters(text ?? id);
}
