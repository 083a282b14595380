import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToneColors, type Tone } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps): ReactNode {
  const { fill, content } = useToneColors(tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: fill },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} style={{ color: content }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
