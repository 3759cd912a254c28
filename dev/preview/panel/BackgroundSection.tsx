import type { ReactElement } from 'react';

import type { NotificationContent } from '../../../src/platform/notifier';
import { Section, type SectionProps } from './Section';
import { SelectField } from './SelectField';

const BATTERY_OPTIONS = [
  { label: '80%', value: { level: 0.8, isPluggedIn: false } },
  { label: '10%', value: { level: 0.1, isPluggedIn: false } },
  { label: 'Charging', value: { isPluggedIn: true } },
];

function NotificationCard({
  session,
  content,
}: SectionProps & { content: NotificationContent }): ReactElement {
  const { pressAction } = session.device.notifier;
  const buttons = [{ ...content.pressAction, label: 'Open' }, ...content.buttons];
  return (
    <div role="group" aria-label={content.title}>
      <strong>{content.title}</strong>
      <p>{content.text}</p>
      <div className="buttons">
        {buttons.map((button) => (
          <button key={button.label} onClick={() => void pressAction(button)}>
            {button.label}
          </button>
        ))}
      </div>
    </div>
  );
}

/** The notification shade, the widget, and the conditions of background work. */
export function BackgroundSection({ session }: SectionProps): ReactElement {
  const { conditions, lifecycle, notifier, protectionService, widget } = session.device;
  const facts = conditions.readFacts();
  const service = protectionService.readConfiguration();
  const widgetContent = widget.readContent();
  const batteryOption = BATTERY_OPTIONS.find(({ value }) =>
    facts.isPluggedIn ? value.isPluggedIn : value.level === facts.level,
  );
  return (
    <>
      <Section title="Notifications">
        {notifier.readShown().map((notification) => (
          <NotificationCard key={notification.id} session={session} content={notification} />
        ))}
        {service ? (
          <NotificationCard session={session} content={service.notification} />
        ) : (
          <p>The service is not running.</p>
        )}
      </Section>
      <Section title="Widget">
        {widgetContent && (
          <NotificationCard
            session={session}
            content={{ ...widgetContent, buttons: [widgetContent.button] }}
          />
        )}
      </Section>
      <Section title="Background">
        <SelectField
          label="App is"
          value={lifecycle.isInForeground()}
          options={[
            { value: true, label: 'Open' },
            { value: false, label: 'In the background' },
          ]}
          onSelect={lifecycle.setForeground}
        />
        <SelectField
          label="Battery"
          value={batteryOption?.value}
          options={BATTERY_OPTIONS}
          onSelect={(battery) => conditions.setFacts({ ...battery })}
        />
        <SelectField
          label="Updates use"
          value={facts.network}
          options={
            [
              { value: 'wifi', label: 'Wi-Fi' },
              { value: 'mobile', label: 'Mobile data' },
            ] as const
          }
          onSelect={(network) => conditions.setFacts({ network })}
        />
        <div className="buttons">
          <button onClick={() => protectionService.setRestricted(true)}>
            Restrict the service
          </button>
          <button onClick={() => protectionService.setRestricted(false)}>Allow the service</button>
        </div>
      </Section>
    </>
  );
}
