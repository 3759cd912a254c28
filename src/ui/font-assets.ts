import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';

import { FONTS } from './tokens';

export const FONT_ASSETS = {
  [FONTS.regular]: InstrumentSans_400Regular,
  [FONTS.medium]: InstrumentSans_500Medium,
  [FONTS.semiBold]: InstrumentSans_600SemiBold,
};
