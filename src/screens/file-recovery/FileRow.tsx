import File from 'lucide-react-native/icons/file';
import type { ReactElement } from 'react';

import { joinFacts } from '../../i18n/format';
import { getFileName, getParentDirectory } from '../../services/files/paths';
import { IconTile } from '../../ui/IconTile';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { usePathFormatter } from '../shared/useVolumes';

interface FileRowProps extends Pick<ListRowProps, 'trailing' | 'toggle' | 'onPress'> {
  path: string;
  fact: string;
}

export function FileRow({ path, fact, ...rowProps }: FileRowProps): ReactElement {
  const formatPath = usePathFormatter();
  return (
    <ListRow
      leading={<IconTile icon={File} tone="muted" />}
      title={getFileName(path)}
      subtitle={joinFacts(fact, formatPath(getParentDirectory(path)))}
      untrusted="both"
      {...rowProps}
    />
  );
}
