import { type ReactElement, useEffect, useState } from 'react';

import { chooseFiles } from '../choose-files';
import { PERMISSION_LABELS } from '../permission-labels';
import type { PreviewSession } from '../session';
import { Display } from './Display';
import { LockerBanner } from './Locker';
import { SystemBars } from './SystemBars';
import { type Question, SystemDialog } from './SystemDialog';

/** What Android draws over the app: its bars and its dialogs. */
export function SystemUi({ session }: { session: PreviewSession }): ReactElement {
  const { device, options } = session;
  const [question, setQuestion] = useState<Question | null>(null);

  useEffect(() => {
    function askUser(text: Omit<Question, 'onAnswer'>): Promise<boolean> {
      // Android pauses the app while a system dialog is on top.
      device.lifecycle.setForeground(false);
      return new Promise((resolve) => {
        setQuestion({
          ...text,
          onAnswer(isConfirmed) {
            setQuestion(null);
            resolve(isConfirmed);
            setTimeout(() => device.lifecycle.setForeground(true));
          },
        });
      });
    }

    device.permissions.setRequestHandler((name) =>
      askUser({
        title: PERMISSION_LABELS[name],
        message: 'Allow this for Parapet?',
        confirmLabel: 'Allow',
        cancelLabel: 'Don’t allow',
      }),
    );
    device.apps.setUninstallHandler(({ label }) =>
      askUser({
        title: label,
        message: 'Do you want to uninstall this app?',
        confirmLabel: 'OK',
        cancelLabel: 'Cancel',
      }),
    );
    device.securitySettings.setPageHandler((page) => {
      void askUser({
        title: `Settings: ${page.replace('_', ' ')}`,
        message: 'Android opens this page. Change the setting in the panel.',
        confirmLabel: 'Done',
        cancelLabel: 'Back',
      });
    });
    device.documentPicker.setPickHandler(chooseFiles);
  }, [device]);

  return (
    <>
      <Display session={session} />
      <LockerBanner session={session} />
      {options.profile.kind !== 'tv' && <SystemBars session={session} />}
      {question && <SystemDialog {...question} />}
    </>
  );
}
