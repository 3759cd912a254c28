import type { ReactElement } from 'react';

import { useSessionChanges } from '../useSessionChanges';
import { AppsSection } from './AppsSection';
import { BackgroundSection } from './BackgroundSection';
import { DeviceSection } from './DeviceSection';
import { FilesSection } from './FilesSection';
import { FirewallSection } from './FirewallSection';
import { LicenseSection } from './LicenseSection';
import { LockerSection } from './LockerSection';
import { LogSection } from './LogSection';
import { MailSection } from './MailSection';
import { NetworkSection } from './NetworkSection';
import { PermissionsSection } from './PermissionsSection';
import { RansomwareSection } from './RansomwareSection';
import { ScreenSection } from './ScreenSection';
import type { SectionProps } from './Section';
import { SecuritySection } from './SecuritySection';
import { SharingSection } from './SharingSection';
import { TimeSection } from './TimeSection';

export function Panel({ session }: SectionProps): ReactElement {
  useSessionChanges(session);
  return (
    // Most controls change a stand-in that does not report its own changes.
    <div className="panel" onClick={session.notifyChange} onChange={session.notifyChange}>
      <DeviceSection session={session} />
      <MailSection session={session} />
      <ScreenSection session={session} />
      <LockerSection session={session} />
      <FilesSection session={session} />
      <RansomwareSection session={session} />
      <BackgroundSection session={session} />
      <AppsSection session={session} />
      <PermissionsSection session={session} />
      <SecuritySection session={session} />
      <NetworkSection session={session} />
      <FirewallSection session={session} />
      <SharingSection session={session} />
      <LicenseSection session={session} />
      <TimeSection session={session} />
      <LogSection session={session} />
    </div>
  );
}
