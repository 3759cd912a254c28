import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

/** In dp. A shorter swipe springs back. */
const REMOVAL_DISTANCE = 96;

interface SiteRowProps {
  host: string;
  note: string | undefined;
  onRemove: () => void;
}

export function SiteRow({ host, note, onRemove }: SiteRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);

  // The row must be back in position if the removal is refused, and before its view is recycled.
  function finishSwipe(): void {
    swipeable.current?.reset();
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={REMOVAL_DISTANCE}
      overshootRight={false}
      onSwipeableOpen={finishSwipe}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.dangerFill }]}>
          <Icon icon={Trash} color="onStatusFill" />
        </View>
      )}
    >
      <ListRow
        title={host}
        subtitle={note}
        untrusted="title"
        control={
          <IconButton
            icon={Trash}
            label={t('common.removeNamed', { name: host })}
            onPress={onRemove}
          />
        }
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingEnd: SPACING.lg },
});
