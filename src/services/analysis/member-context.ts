import { getFileName } from '../files/paths';
import type { FileContext } from './facts';

/** A member has its own name, and the origin of the file that contains it. */
export function getMemberContext(context: FileContext, memberPath: string): FileContext {
  return { ...context, fileName: getFileName(memberPath) };
}
