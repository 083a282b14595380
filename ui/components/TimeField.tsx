import { formatClockTime } from '@nordet/core/locale/timeFormat';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../state/runtime/runtimeContext';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface TimeFieldProps {
  /** The accessible name, and the title of the picker. */
  label: string;
  /** "HH:mm". */
  time: string;
  onChange(time: string): void;
}

/** A pill that shows a time of day and opens the platform's time picker. */
export function TimeField({ label, time, onChange }: TimeFieldProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const styles = useStyles();
  const { timePicker } = useServices();
  const [draftTime, setDraftTime] = useState<string | null>(null);
  const timeText = formatClockTime(time, locale);

  function openPicker(): void {
    if (timePicker.presentation === 'dialog') {
      timePicker.openDialog({ time, locale, onChange });
    } else {
      setDraftTime(time);
    }
  }

  function confirmTime(newTime: string): void {
    setDraftTime(null);
    onChange(newTime);
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${timeText}`} onPress={openPicker} style={styles.target}>
        <AppText variant="label" style={styles.pill}>
          {timeText}
        </AppText>
      </Touchable>
      {timePicker.presentation === 'wheel' && draftTime !== null && (
        <Sheet title={label} onClose={() => setDraftTime(null)}>
          <Card style={styles.wheelCard}>
            <timePicker.Wheel time={draftTime} locale={locale} onChange={setDraftTime} />
          </Card>
          <Button label={t('common.done')} onPress={() => confirmTime(draftTime)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.gap,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceInset,
  },
  wheelCard: { alignItems: 'center', overflow: 'hidden', padding: 0 },
}));
