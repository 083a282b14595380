import type { LightningCell } from '@nordet/core/lightning/lightningCell';
import { findNearbyLightning } from '@nordet/core/lightning/nearbyLightning';
import { formatTime } from '@nordet/core/locale/timeFormat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { useTimeFormat } from '../../state/time/useNow';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { formatPosition } from './hazardText';

const EN_SPACE = '\u2002';

interface LightningLineProps {
  cells: LightningCell[];
  place: SelectablePlace;
}

/** Reports the nearest lightning within 30 km. It never says that there is none. */
export function LightningLine({ cells, place }: LightningLineProps): ReactNode {
  const t = useTranslator();
  const timeFormat = useTimeFormat(place.timeZone);
  const nearest = findNearbyLightning(cells, place.point);
  if (nearest === null) {
    return null;
  }
  const position = formatPosition(nearest, timeFormat.locale);
  const time = formatTime(Date.parse(nearest.item.time), timeFormat);
  return (
    <View accessible style={styles.line}>
      <Icon name="flash" size={15} color="stale" />
      <AppText variant="caption" style={styles.text}>
        <AppText variant="caption" weight="semibold" color="stale">
          {t('hazards.lightning.nearby', { position })}
        </AppText>
        {EN_SPACE}
        {/* The label and the time wrap together. */}
        {`${t('common.official')}\u00a0·\u00a0${time}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flex: 1 },
});
