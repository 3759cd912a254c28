import { Dimensions } from 'react-native';

import { TYPOGRAPHY } from '../../src/ui/tokens';

const FONT_SCALE = 2;
/** Android's largest font size enlarges headings less than body text. */
const HEADING_SCALE = 1.3;
const MIN_HEADING_SIZE = 28;

const root = document.documentElement;

function buildRule({ fontSize, lineHeight }: { fontSize: number; lineHeight: number }): string {
  const scale = fontSize >= MIN_HEADING_SIZE ? HEADING_SCALE : FONT_SCALE;
  return `[data-large-text] [style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
    font-size: ${fontSize * scale}px !important;
    line-height: ${lineHeight * scale}px !important;
  }`;
}

function reportFontScale(): void {
  Dimensions.get('window').fontScale = root.hasAttribute('data-large-text') ? FONT_SCALE : 1;
}

/**
 * Imitates Android's 200% font size while the root element has the attribute `data-large-text`. The app sees a change
 * of that attribute at the next resize.
 */
export function installLargeText(isOn: boolean): void {
  root.toggleAttribute('data-large-text', isOn);
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = Object.values(TYPOGRAPHY).map(buildRule).join('\n');
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
