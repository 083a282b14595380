import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  HAZARD_LAYER_NAMES,
  hasLayerFailed,
  type HazardLayers,
} from '../../state/radar/useHazardLayers';
import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';

interface LayerFailureChipProps {
  layers: HazardLayers;
  onPress(): void;
}

/** Names the visible layers that have failed, so that their absence is not read as an all-clear. */
export function LayerFailureChip({ layers, onPress }: LayerFailureChipProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const failedNames = HAZARD_LAYER_NAMES.filter(
    (name) => layers[name].isVisible && hasLayerFailed(layers[name]),
  );
  const [firstName] = failedNames;
  if (firstName === undefined) {
    return null;
  }
  const name = t(`today.layers.names.${firstName}`);
  return (
    <Touchable onPress={() => onPress()} style={styles.target}>
      <View style={styles.chip}>
        <Icon name="alert-circle" size={16} color="stale" />
        <AppText
          variant="caption"
          weight="semibold"
          color="stale"
          maxScale={1.3}
          style={styles.label}
        >
          {t('today.layers.problem', { count: failedNames.length, name })}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADIUS.banner,
    backgroundColor: palette.staleSurface,
    boxShadow: SHADOWS.floating,
  },
  label: { flexShrink: 1 },
}));
