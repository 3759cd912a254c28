import type { ReactElement } from 'react';

import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../../src/platform/permissions';
import { PERMISSION_LABELS } from '../permission-labels';
import { Section, type SectionProps } from './Section';
import { SelectField } from './SelectField';

const STATUS_OPTIONS = [
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'unavailable', label: 'Unavailable' },
] as const;

export function PermissionsSection({ session }: SectionProps): ReactElement {
  const { lifecycle, permissions } = session.device;

  // A user leaves the app to change a permission in Settings.
  function changeStatus(name: PermissionName, status: PermissionStatus): void {
    lifecycle.setForeground(false);
    permissions.setStatus(name, status);
    lifecycle.setForeground(true);
  }

  return (
    <Section title="Permissions">
      {PERMISSION_NAMES.map((name) => (
        <SelectField
          key={name}
          label={PERMISSION_LABELS[name]}
          value={permissions.readStatus(name)}
          options={STATUS_OPTIONS}
          onSelect={(status) => changeStatus(name, status)}
        />
      ))}
    </Section>
  );
}
