import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';

interface MapChipProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** A pressable notice over the map, for something that the map cannot show. */
export function MapChip({ icon, label, onPress }: MapChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.target}>
      <View style={styles.chip}>
        <Icon name={icon} size={16} color="stale" />
        <AppText
          variant="caption"
          weight="semibold"
          color="stale"
          maxScale={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
        <Icon name="chevron-forward" size={13} color="stale" />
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
