import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
  /** In the form "#RRGGBB". */
  color: string;
  /** The fraction of `height`, measured from `edge`, that is fully opaque. */
  opaqueFraction?: number;
}

/** Fades the content behind it into `color` along one edge of its parent. */
export function EdgeFade({ edge, height, color, opaqueFraction = 0 }: EdgeFadeProps): ReactNode {
  const edgeY = edge === 'top' ? 0 : 1;
  return (
    <LinearGradient
      colors={[color, `${color}00`]}
      locations={[opaqueFraction, 1]}
      start={{ x: 0, y: edgeY }}
      end={{ x: 0, y: 1 - edgeY }}
      style={[styles.fade, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
