import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ScreenFrame, useContentPadding } from '../../ui/screen/ScreenFrame';
import { StatusMark } from '../../ui/StatusMark';
import { Text } from '../../ui/Text';
import { TextGroup } from '../../ui/TextGroup';
import { SIZES, SPACING } from '../../ui/tokens';
import { useLayout } from '../../ui/useLayout';
import { Wordmark } from '../../ui/Wordmark';
import type { OverlayScreenProps } from '../shared/overlay-screen';
import { useCoverAction } from '../shared/useCoverAction';

const MAX_WIDTH = 480;
const MARK_SIZE = 168;

function DetailRow({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const { needsFullWidth } = useLayout();
  return (
    <TextGroup style={[styles.detail, needsFullWidth ? styles.column : styles.row]}>
      <Text>{label}</Text>
      <View style={needsFullWidth ? styles.stackedValue : styles.value}>{children}</View>
    </TextGroup>
  );
}

/** Shown over a blocked site and, without `host`, over a locked browser. */
export function BlockPageScreen({ request }: OverlayScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isSpaceLimited, needsFullWidth } = useLayout();
  const { paddingHorizontal } = useContentPadding(MAX_WIDTH);
  const coverAction = useCoverAction(request);
  const { host, reasonName = '', message } = request.parameters;
  return (
    <ScreenFrame
      maxWidth={MAX_WIDTH}
      headerContent={
        <View style={styles.centered}>
          <Wordmark />
        </View>
      }
      footer={<Button {...coverAction} />}
    >
      <ScrollView contentContainerStyle={[styles.content, { paddingHorizontal }]}>
        <View style={[styles.centered, styles.summary]}>
          <StatusMark status="danger" size={isSpaceLimited ? undefined : MARK_SIZE} />
          <Text role="heading" variant="title" isCentered>
            {request.cover.title}
          </Text>
          <Text isCentered>{message}</Text>
        </View>
        {host !== undefined && (
          <ListGroup>
            <DetailRow label={t('urlFilter.blockPage.site')}>
              {/* In full and in punycode, so that a look-alike name cannot pass for another. */}
              <Text variant="value" style={[styles.host, !needsFullWidth && styles.endAligned]}>
                {host}
              </Text>
            </DetailRow>
            <DetailRow label={t('urlFilter.blockPage.reason')}>
              <Badge label={reasonName} status="danger" />
            </DetailRow>
          </ListGroup>
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingVertical: SPACING.lg },
  centered: { alignItems: 'center' },
  summary: { gap: SPACING.sm },
  detail: {
    minHeight: SIZES.button + SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { gap: SPACING.xs },
  value: { flex: 1, alignItems: 'flex-end' },
  stackedValue: { alignItems: 'flex-start' },
  host: { maxWidth: '100%' },
  endAligned: { textAlign: 'right' },
});
