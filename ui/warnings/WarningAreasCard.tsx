import { capitalizeFirst } from '@nordet/core/locale/textFormat';
import type { Warning } from '@nordet/core/warnings/warning';
import { getAffectedAreas, getAreaNames } from '@nordet/core/warnings/warningDisplay';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale, useTranslator } from '../../state/settings/preferences';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Button } from '../components/Button';
import { Card, CardHeading } from '../components/Card';
import { Chip } from '../components/Chip';
import { WarningAreaMap } from '../map/WarningAreaMap';

// An alert can have dozens of areas, which would push its text off the screen.
const COLLAPSED_AREA_COUNT = 4;

interface WarningAreasCardProps {
  warning: Warning;
  /** Its areas are listed first. */
  bulletin: Warning;
  timeZone: string;
}

export function WarningAreasCard({
  warning,
  bulletin,
  timeZone,
}: WarningAreasCardProps): ReactNode {
  const t = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const names = getAreaNames([bulletin, warning].flatMap(getAffectedAreas), useLocale());
  const visibleNames = isExpanded ? names : names.slice(0, COLLAPSED_AREA_COUNT);
  return (
    <Card>
      <View style={styles.map}>
        <WarningAreaMap warning={warning} timeZone={timeZone} />
      </View>
      <CardHeading title={t('warnings.detail.areas')} />
      <View style={styles.names}>
        {visibleNames.map((name) => (
          <Chip key={name} label={capitalizeFirst(name)} />
        ))}
        {names.length === 0 && <Chip icon="map-outline" label={t('warnings.detail.drawnArea')} />}
      </View>
      {visibleNames.length < names.length && (
        <Button
          variant="plain"
          label={t('warnings.detail.showAllAreas', { count: names.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    marginTop: -SPACING.gutter,
    marginHorizontal: -SPACING.gutter,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
