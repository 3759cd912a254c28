import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Hero } from '../../ui/Hero';
import { IconTile } from '../../ui/IconTile';
import { ScrollScreen } from '../../ui/screen/ScrollScreen';
import { EmailCodeForm } from './EmailCodeForm';
import { NewPinForm } from './NewPinForm';
import { RecoveryChoice } from './RecoveryChoice';
import { RecoveryCodeForm } from './RecoveryCodeForm';
import { RecoveryCodeView } from './RecoveryCodeView';

type Step =
  | { name: 'choice' | 'recovery_code' | 'scheduled' }
  | { name: 'email_code'; maskedEmail: string }
  | { name: 'new_pin'; savePin: (pin: string) => Promise<Step> }
  | { name: 'next_code'; code: string };

/** The steps are state and not routes, because the prompt is also shown where there is no navigator. */
export function ForgotPin({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ name: 'choice' });
  const showChoice = (): void => setStep({ name: 'choice' });

  switch (step.name) {
    case 'choice':
      return (
        <RecoveryChoice
          onChooseCode={() => setStep({ name: 'recovery_code' })}
          onChooseEmail={(maskedEmail) => setStep({ name: 'email_code', maskedEmail })}
          onBack={onClose}
        />
      );
    case 'recovery_code':
      return (
        <RecoveryCodeForm
          onVerified={(resetPin) =>
            setStep({
              name: 'new_pin',
              savePin: async (pin) => ({ name: 'next_code', code: await resetPin(pin) }),
            })
          }
          onBack={showChoice}
        />
      );
    case 'email_code':
      return (
        <EmailCodeForm
          maskedEmail={step.maskedEmail}
          onVerified={(scheduleReset) =>
            setStep({
              name: 'new_pin',
              savePin: (pin) => scheduleReset(pin).then(() => ({ name: 'scheduled' })),
            })
          }
          onBack={showChoice}
        />
      );
    case 'new_pin':
      return <NewPinForm onChoose={(pin) => step.savePin(pin).then(setStep)} onCancel={onClose} />;
    case 'next_code':
      return <RecoveryCodeView code={step.code} onDone={onClose} />;
    default:
      return (
        <ScrollScreen
          onBack={onClose}
          footer={<Button label={t('parentalControl.done')} onPress={onClose} />}
        >
          <Hero
            picture={<IconTile icon={Hourglass} tone="parentalControl" size={72} />}
            title={t('parentalControl.forgot.scheduledTitle')}
            message={t('parentalControl.forgot.scheduledMessage')}
          />
        </ScrollScreen>
      );
  }
}
