import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppGroup } from '../../services/firewall/app-groups';
import { NETWORK_TYPES } from '../../services/firewall/rules';
import type { LogFilter } from '../../services/firewall/traffic-log';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { ListGroup } from '../../ui/ListGroup';
import { Sheet } from '../../ui/Sheet';
import { useStackNavigation } from '../routes';
import { AppChoiceRow } from './AppChoiceRow';

const VERDICTS = [undefined, 'blocked', 'allowed'] as const;

interface LogFilterSheetProps {
  group: AppGroup | null;
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
  onClose: () => void;
}

export function LogFilterSheet({
  group,
  filter,
  onChange,
  onClose,
}: LogFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  function openAppPicker(): void {
    onClose();
    navigation.navigate('FirewallAppPicker', { returnTo: 'FirewallTraffic' });
  }
  return (
    <Sheet title={t('firewall.traffic.filter')} onClose={onClose}>
      <ListGroup title={t('firewall.traffic.app')}>
        <AppChoiceRow group={group} onPress={openAppPicker} />
      </ListGroup>
      <ChoiceField
        label={t('firewall.traffic.verdict')}
        values={VERDICTS}
        value={filter.verdict}
        getLabel={(verdict) =>
          verdict ? t(`firewall.traffic.verdicts.${verdict}`) : t('firewall.traffic.all')
        }
        onChange={(verdict) => onChange({ ...filter, verdict })}
      />
      <ChoiceField
        label={t('firewall.traffic.network')}
        values={[undefined, ...NETWORK_TYPES]}
        value={filter.network}
        getLabel={(network) =>
          network ? t(`firewall.networks.${network}`) : t('firewall.traffic.all')
        }
        onChange={(network) => onChange({ ...filter, network })}
      />
      <Button label={t('firewall.apps.done')} onPress={onClose} />
    </Sheet>
  );
}
