import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { type ColorName, RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface KeyProps extends PropsWithChildren {
  label: string;
  size: number;
  background?: ColorName;
  isDisabled: boolean;
  onPress: () => void;
}

function Key({ label, size, background, isDisabled, onPress, children }: KeyProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      // From the center, every digit is at most two moves away.
      focusPriority={label === '5' ? 'main' : 'control'}
      onPress={onPress}
      style={[
        styles.key,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
      ]}
    >
      {children}
    </Touchable>
  );
}

interface PinPadProps {
  keySize: number;
  isBusy: boolean;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function PinPad(props: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { keySize, isDisabled } = props;
  const shared = { size: keySize, isDisabled };
  const rowStyle = [styles.row, { gap: keySize * 0.3 }];

  const renderDigit = (digit: string): ReactElement => (
    <Key
      {...shared}
      key={digit}
      label={digit}
      background="card"
      onPress={() => props.onDigit(digit)}
    >
      <Text variant="title" allowFontScaling={false}>
        {digit}
      </Text>
    </Key>
  );

  return (
    <View style={[{ gap: keySize * 0.18 }, isDisabled && styles.disabled]}>
      {['123', '456', '789'].map((digits) => (
        <View key={digits} style={rowStyle}>
          {digits.split('').map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        <Key {...shared} label={t('parentalControl.prompt.delete')} onPress={props.onDelete}>
          <Icon icon={Delete} size={26} />
        </Key>
        {renderDigit('0')}
        <Key
          {...shared}
          label={t('parentalControl.prompt.submit')}
          background="filled"
          onPress={props.onSubmit}
        >
          {props.isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onFilled} />
          ) : (
            <Icon icon={Check} color="onFilled" size={26} />
          )}
        </Key>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A keypad is not mirrored in right-to-left languages.
  row: { flexDirection: 'row', direction: 'ltr' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  disabled: { opacity: 0.35 },
});
