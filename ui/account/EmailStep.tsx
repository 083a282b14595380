import { emailSchema } from '@nordet/core/account/signIn';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { requestCode } from '../../services/account/accountRequests';
import { useRuntime } from '../../state/runtime/runtimeContext';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { TextField } from '../components/TextField';
import { LegalLinks } from './LegalLinks';
import { StepHeading } from './StepHeading';
import { useFailureMessage } from './useFailureMessage';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { api } = useRuntime();
  const [text, setText] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode(api, { email, locale }),
  });
  const failureMessage = useFailureMessage(codeRequest.error);

  function handleChange(newText: string): void {
    setText(newText);
    setIsInvalid(false);
  }

  function handleSubmit(): void {
    const email = emailSchema.safeParse(text).data;
    setIsInvalid(email === undefined);
    if (email !== undefined && !codeRequest.isPending) {
      codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
    }
  }

  return (
    <>
      <StepHeading icon="notifications" title={t('signIn.email.title')}>
        {t('signIn.email.message')}
      </StepHeading>
      <TextField
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        value={text}
        error={isInvalid ? t('signIn.email.invalid') : failureMessage}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
      />
      <Button
        label={t('signIn.email.submit')}
        isBusy={codeRequest.isPending}
        onPress={handleSubmit}
      />
      <AppText variant="caption" style={styles.note}>
        {t('signIn.email.note')}
      </AppText>
      <LegalLinks />
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    marginTop: SPACING.tiny,
    marginBottom: -SPACING.gap,
    marginHorizontal: SPACING.small,
    textAlign: 'center',
  },
});
