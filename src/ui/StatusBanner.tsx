import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusMark } from './StatusMark';
import { Text } from './Text';
import { SPACING, type Status } from './tokens';

/** The banner, one notice and the tiles then fit on the screen together. */
const MARK_SIZE = 172;

interface StatusBannerProps extends PropsWithChildren {
  status: Status;
  title: string;
  message: string;
  details?: ReactNode;
}

/** The status at the size of a TV. `children` are its buttons. */
export function StatusBanner(props: StatusBannerProps): ReactElement {
  return (
    <View style={styles.banner}>
      <StatusMark status={props.status} size={MARK_SIZE} />
      <View style={styles.content}>
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="hero">
            {props.title}
          </Text>
          <Text variant="lead">{props.message}</Text>
        </View>
        {props.details}
        <View style={styles.buttons}>{props.children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl + SPACING.sm },
  content: { flex: 1, gap: SPACING.sm },
  texts: { gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg, marginTop: SPACING.md },
});
