import { useEffect, useState, type ReactNode } from 'react';

import { useAccount } from '../../state/account/useAccount';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollScreen } from '../components/ScrollScreen';
import { navigateBack } from '../navigation/navigateBack';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Returns to the screen that opened it once the user is signed in. */
export function SignInScreen(): ReactNode {
  const isSignedIn = useAccount() !== null;
  const [email, setEmail] = useState('');
  const [step, setStep] = useState<'email' | 'code'>('email');

  useEffect(() => {
    if (isSignedIn) {
      navigateBack();
    }
  }, [isSignedIn]);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  return (
    <ScrollScreen header={<ScreenHeader />}>
      {step === 'email' ? (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      ) : (
        <CodeStep email={email} onChangeEmail={() => setStep('email')} />
      )}
    </ScrollScreen>
  );
}
