import type { RampName } from '@nordet/core/radar/colorRamps';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../../state/settings/preferences';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { FloatingSurface } from '../components/FloatingSurface';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import { ColorRamp } from './ColorRamp';
import { MapLegend } from './MapLegend';

const RAMPS: { name: RampName; width: number }[] = [
  { name: 'rain', width: 62 },
  { name: 'snow', width: 38 },
  { name: 'mix', width: 38 },
];

/** A floating key to the radar colors, which opens the whole legend. */
export function LegendButton(): ReactNode {
  const t = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FloatingSurface>
        <Touchable
          aria-label={t('map.legend.title')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        >
          {RAMPS.map(({ name, width }) => (
            <View key={name} style={[styles.ramp, { width }]}>
              <AppText variant="badge" weight="semibold" color="textBody" maxScale={1.15}>
                {t(`map.legend.${name}`)}
              </AppText>
              <ColorRamp name={name} height={5} />
            </View>
          ))}
        </Touchable>
      </FloatingSurface>
      {isSheetOpen && (
        <Sheet title={t('map.legend.title')} onClose={() => setIsSheetOpen(false)}>
          <MapLegend />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 18,
  },
  ramp: { gap: 2, paddingBottom: 3 },
});
