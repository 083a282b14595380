import { SECOND_MS } from '@nordet/core/time/durations';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';

const RESEND_DELAY_SECONDS = 30;

/** Counts against a deadline, because timers pause while the user is in the mail app. */
function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    const deadlineMs = Date.now() + durationSeconds * SECOND_MS;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / SECOND_MS))),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [durationSeconds]);
  return remainingSeconds;
}

export function ResendButton({ isBusy, onPress }: { isBusy: boolean; onPress(): void }): ReactNode {
  const t = useTranslator();
  const remainingSeconds = useCountdown(RESEND_DELAY_SECONDS);
  if (remainingSeconds === 0) {
    return (
      <Button variant="plain" label={t('signIn.code.resend')} isBusy={isBusy} onPress={onPress} />
    );
  }
  return (
    <AppText color="textSecondary" style={styles.countdown}>
      {t('signIn.code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, paddingTop: SPACING.gap, textAlign: 'center' },
});
