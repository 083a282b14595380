import { getWarningTitle } from '@nordet/core/warnings/warningDisplay';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useLocale, useTranslator } from '../../state/settings/preferences';
import { useNationalWarningStatus, useWarningStatus } from '../../state/warnings/useWarningStatus';
import { usePalette } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { FloatingSurface } from '../components/FloatingSurface';
import { Sheet } from '../components/Sheet';
import { useAnnouncement } from '../components/useAnnouncement';
import { openWarning } from './openWarning';
import { TsunamiNotice } from './TsunamiNotice';
import { UnavailableBanner } from './UnavailableBanner';
import { WarningRow } from './WarningRow';

function CheckingIndicator(): ReactNode {
  const t = useTranslator();
  return (
    <FloatingSurface style={styles.checking}>
      <ActivityIndicator aria-hidden color={usePalette().textSecondary} />
      <AppText variant="caption" weight="semibold" style={styles.checkingText}>
        {t('warnings.checking')}
      </AppText>
    </FloatingSurface>
  );
}

function NationalBanner(): ReactNode {
  const { status, checkedAt } = useNationalWarningStatus();
  return status === 'unavailable' && <UnavailableBanner checkedAt={checkedAt} />;
}

function PlaceBanner({ place }: { place: SelectablePlace }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { status, warnings, checkedAt, areTsunamiAlertsUnavailable } = useWarningStatus(
    place.point,
  );
  const [isListOpen, setIsListOpen] = useState(false);
  const [leadingWarning, ...otherWarnings] = warnings;
  useAnnouncement(leadingWarning && getWarningTitle(leadingWarning, locale));
  useAnnouncement(status === 'unavailable' ? t('warnings.unavailable') : null);

  function showDetail(warningId: string): void {
    setIsListOpen(false);
    openWarning(warningId);
  }

  if (isListOpen && leadingWarning === undefined) {
    setIsListOpen(false);
  }
  if (status === 'available' && leadingWarning === undefined && !areTsunamiAlertsUnavailable) {
    return null;
  }
  return (
    <View style={styles.stack}>
      {status === 'unavailable' && (
        <UnavailableBanner checkedAt={checkedAt} timeZone={place.timeZone} />
      )}
      {leadingWarning && (
        <WarningRow
          warning={leadingWarning}
          timeZone={place.timeZone}
          otherCount={otherWarnings.length}
          onPress={() =>
            otherWarnings.length > 0 ? setIsListOpen(true) : showDetail(leadingWarning.id)
          }
        />
      )}
      {areTsunamiAlertsUnavailable && <TsunamiNotice />}
      {status === 'loading' && <CheckingIndicator />}
      {isListOpen && (
        <Sheet
          title={t('warnings.listTitle', { place: place.name })}
          onClose={() => setIsListOpen(false)}
        >
          {warnings.map((warning) => (
            <WarningRow
              key={warning.id}
              warning={warning}
              timeZone={place.timeZone}
              onPress={() => showDetail(warning.id)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

/**
 * The most severe alert at `place`, with a count of the others. It renders nothing when there is
 * confirmed to be none. With a null `place`, it only reports a failed feed.
 */
export function WarningBanner({ place }: { place: SelectablePlace | null }): ReactNode {
  return place === null ? <NationalBanner /> : <PlaceBanner key={place.id} place={place} />;
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.small, pointerEvents: 'box-none' },
  checking: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
  },
  checkingText: { flexShrink: 1 },
});
