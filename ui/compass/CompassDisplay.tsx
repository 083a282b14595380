import type { NearbyStorms } from '@nordet/core/compass/compassView';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useHeading } from '../../state/compass/useHeading';
import { usePointedCell } from '../../state/compass/usePointedCell';
import type { SelectablePlace } from '../../state/places/usePlaceSelection';
import { useTranslator } from '../../state/settings/preferences';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Notice } from '../components/Notice';
import { CompassDial } from './CompassDial';
import { CompassSummary } from './CompassSummary';
import { SkyView } from './SkyView';

const MAX_DIAL_SIZE = 352;

interface CompassDisplayProps {
  storms: NearbyStorms;
  place: SelectablePlace;
}

export function useDialSize(): number {
  return Math.min(MAX_DIAL_SIZE, useWindowDimensions().width - 2 * SPACING.gutter);
}

/** Everything that follows the heading: the dial on a flat phone, and the sky on a raised one. */
export function CompassDisplay({ storms, place }: CompassDisplayProps): ReactNode {
  const t = useTranslator();
  const size = useDialSize();
  const heading = useHeading();
  const { cells } = storms;
  const pointedCell = usePointedCell(cells, heading);
  const { status, isRaised, animatedHeadingDeg } = heading;
  const summary = (
    <CompassSummary storms={storms} place={place} heading={heading} pointedCell={pointedCell} />
  );
  if (status === 'unavailable') {
    return (
      <>
        {summary}
        <Card>
          <Notice
            icon="compass"
            title={t('compass.noSensor.title')}
            message={t('compass.noSensor.message')}
          />
        </Card>
      </>
    );
  }
  return (
    <>
      {summary}
      {isRaised ? (
        <SkyView
          height={size}
          cells={cells}
          pointedCell={pointedCell}
          point={place.point}
          headingDeg={animatedHeadingDeg}
        />
      ) : (
        <CompassDial
          size={size}
          cells={cells}
          hasHeading={status !== 'waiting'}
          headingDeg={animatedHeadingDeg}
        />
      )}
      {status === 'inaccurate' && (
        <Card>
          <Notice
            icon="infinite"
            tone="stale"
            title={t('compass.inaccurate.title')}
            message={t('compass.inaccurate.message')}
          />
        </Card>
      )}
      {status !== 'inaccurate' && cells.length > 0 && (
        <AppText variant="caption" style={styles.hint}>
          {t(isRaised ? 'compass.lowerHint' : 'compass.raiseHint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
