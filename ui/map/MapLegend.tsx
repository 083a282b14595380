import type { RampName } from '@nordet/core/radar/colorRamps';
import { wildfireStageSchema } from '@nordet/core/wildfires/wildfire';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTranslator } from '../../state/settings/preferences';
import { MARKER_COLORS } from '../../theme/markerColors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { EstimateBadge } from '../components/Badges';
import { Card, CardHeading } from '../components/Card';
import { ColorRamp } from './ColorRamp';
import { MapIcon } from './MapIcon';
import { PROJECTED_PATH_MINUTES } from './stormOverlay';

const SYMBOL_SIZE = 24;
const HATCH_PATH = 'M2 8 8 2M1 16 16 1M2 22 22 2M8 23 23 8M16 22l6-6';

function RampRow({ name, label }: { name: RampName; label: string }): ReactNode {
  return (
    <View style={styles.ramp}>
      <AppText>{label}</AppText>
      <ColorRamp name={name} height={8} />
    </View>
  );
}

function SymbolRow({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View style={styles.symbolRow}>
      {children}
      <AppText style={styles.symbolLabel}>{label}</AppText>
    </View>
  );
}

export function MapLegend(): ReactNode {
  const t = useTranslator();
  const { noCoverage } = MARKER_COLORS;
  return (
    <>
      <Card>
        <CardHeading title={t('map.legend.precipitation')}>
          <EstimateBadge />
        </CardHeading>
        <RampRow name="rain" label={t('map.legend.rain')} />
        <RampRow name="snow" label={t('map.legend.snow')} />
        <RampRow name="mix" label={t('map.legend.mixInFull')} />
        <View style={styles.scale}>
          <AppText variant="caption">{t('map.legend.light')}</AppText>
          <AppText variant="caption">{t('map.legend.heavy')}</AppText>
        </View>
        <SymbolRow label={t('map.legend.noCoverage')}>
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
            <Rect
              width={SYMBOL_SIZE}
              height={SYMBOL_SIZE}
              rx={6}
              fill={noCoverage}
              opacity={0.25}
            />
            <Path d={HATCH_PATH} stroke={noCoverage} opacity={0.7} />
          </Svg>
        </SymbolRow>
      </Card>
      <Card>
        <SymbolRow label={t('map.legend.stormCell')}>
          <MapIcon name="storm-cell" size={SYMBOL_SIZE} />
        </SymbolRow>
        <SymbolRow label={t('map.legend.stormPath', { minutes: PROJECTED_PATH_MINUTES })}>
          <MapIcon name="storm-arrow" size={SYMBOL_SIZE} />
        </SymbolRow>
        <SymbolRow label={t('map.legend.lightning')}>
          <MapIcon name="lightning" size={SYMBOL_SIZE} />
        </SymbolRow>
        {wildfireStageSchema.options.map((stage) => (
          <SymbolRow key={stage} label={t(`map.legend.wildfires.${stage}`)}>
            <MapIcon name={`fire-${stage}`} size={SYMBOL_SIZE} />
          </SymbolRow>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  ramp: { gap: SPACING.tiny },
  scale: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -6 },
  symbolRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  symbolLabel: { flex: 1 },
});
