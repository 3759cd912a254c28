import type { ReactElement } from 'react';

import { replaceControlCharacters } from '../i18n/control-characters';
import { Text, type TextProps } from './Text';

interface UntrustedTextProps extends TextProps {
  children: string;
}

/** Shows a path or a name that another app chose. Truncating the middle keeps the extension visible. */
export function UntrustedText({ children, ...props }: UntrustedTextProps): ReactElement {
  return (
    <Text numberOfLines={1} ellipsizeMode="middle" {...props}>
      {replaceControlCharacters(children)}
    </Text>
  );
}
