import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { MessageCard } from '../../ui/MessageCard';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { useServiceAction } from '../shared/useServiceAction';
import { StateNotice } from './StateNotice';
import { useRuleImport } from './useRuleImport';

export function UnreadableRulesView({ subtitle }: { subtitle: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const runAction = useServiceAction('firewall');
  const { startImport, isBusy, sheet } = useRuleImport();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ScrollScreen title={t('firewall.title')} subtitle={subtitle}>
        <StateNotice />
        <MessageCard
          icon={TriangleAlert}
          tone="warning"
          title={t('firewall.unreadable.title')}
          message={t('firewall.unreadable.message')}
          action={{ label: t('firewall.file.importFile'), isBusy, onPress: startImport }}
        />
        <Button
          variant="text"
          label={t('firewall.unreadable.startOver')}
          onPress={() => setIsConfirming(true)}
        />
      </ScrollScreen>
      {sheet}
      {isConfirming && (
        <ConfirmationSheet
          question={t('firewall.unreadable.question')}
          consequence={t('firewall.unreadable.consequence')}
          confirmLabel={t('firewall.unreadable.startOver')}
          onConfirm={() =>
            runAction((firewall) => firewall.importRules({ rules: [], switches: [] }, 'replace'))
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
