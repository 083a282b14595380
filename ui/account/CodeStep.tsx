import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@nordet/core/account/signIn';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Fragment, useState, type ReactNode } from 'react';

import { requestCode } from '../../services/account/accountRequests';
import { hasStatusCode } from '../../services/api/apiError';
import { signIn } from '../../state/account/sessionActions';
import { useRuntime } from '../../state/runtime/runtimeContext';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ErrorText } from '../components/ErrorText';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';
import { useFailureMessage } from './useFailureMessage';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const runtime = useRuntime();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const verification = useMutation({
    mutationFn: (completeCode: string) => signIn(runtime, { email, code: completeCode }),
    onSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    onError: () => void notificationAsync(NotificationFeedbackType.Error),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(runtime.api, { email, locale }),
    onMutate: verification.reset,
    onSuccess() {
      setCode('');
      setResendCount((count) => count + 1);
    },
  });
  const failureMessage = useFailureMessage(verification.error ?? resend.error);

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    if (verification.isPending || newCode === code) {
      return;
    }
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    } else {
      verification.reset();
    }
  }

  return (
    <>
      <StepHeading icon="mail-open" title={t('signIn.code.title')}>
        {t(resendCount === 0 ? 'signIn.code.sentTo' : 'signIn.code.resentTo', {
          length: CODE_LENGTH,
        })}{' '}
        <AppText weight="bold" color="textPrimary">
          {email}
        </AppText>
        . {t('signIn.code.lifetime', { minutes: CODE_LIFETIME_MINUTES })}
      </StepHeading>
      {/* A new code empties the cells and restarts the countdown. */}
      <Fragment key={resendCount}>
        <CodeField
          code={code}
          isInvalid={hasStatusCode(verification.error, 401)}
          onChange={handleCodeChange}
        />
        <ErrorText message={failureMessage} />
        <Button
          label={t('signIn.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
        <ResendButton isBusy={resend.isPending} onPress={resend.mutate} />
      </Fragment>
      <Button variant="plain" label={t('signIn.code.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}
