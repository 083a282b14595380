import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';

import { usePlaceSelection } from '../../state/places/usePlaceSelection';
import { useAreTilesSlow } from '../../state/radar/useAreTilesSlow';
import { useTileFailures } from '../../state/radar/useTileFailures';
import { useRewind } from '../../state/rewind/useRewind';
import { useRewindPlayback } from '../../state/rewind/useRewindPlayback';
import { useIsScreenActive } from '../../state/runtime/useIsScreenActive';
import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { Chip } from '../components/Chip';
import { FloatingSurface } from '../components/FloatingSurface';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { LegendButton } from '../map/LegendButton';
import { MapAttribution } from '../map/MapAttribution';
import { useMeasuredPadding } from '../map/useMeasuredPadding';
import { usePlaceCamera } from '../map/usePlaceCamera';
import { navigateBack } from '../navigation/navigateBack';
import { ProGate } from '../pro/ProGate';
import { getFrameState, FRAME_STATE_LABELS } from './frameState';
import { RewindCard } from './RewindCard';
import { RewindMap } from './RewindMap';

function RadarRewind(): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isActive = useIsScreenActive();
  const { selectedPlace: place } = usePlaceSelection();
  const { padding, isMeasured, measureEdge } = useMeasuredPadding();
  const { camera, handleCameraChange, recenterMap } = usePlaceCamera(place, padding);
  const rewind = useRewind();
  const tileFailures = useTileFailures(isActive);
  const [store] = useState(() => createStore(() => ({ areTilesLoading: true })));
  const areTilesSlow = useAreTilesSlow({ store });
  const playback = useRewindPlayback(rewind.steps, { isActive, areTilesSlow });
  const { index, mountedFrames } = playback;
  const frame = rewind.steps[index]?.frame ?? null;
  const frameState = getFrameState(frame, { mountedFrames, tileFailures, areTilesSlow });
  const isRadarMissing = frameState === 'gap' || frameState === 'failed';

  return (
    <View style={styles.screen}>
      {isMeasured && (
        <RewindMap
          frame={frame}
          mountedFrames={mountedFrames}
          point={place?.point ?? null}
          tileFailures={tileFailures}
          camera={camera}
          onCameraChange={handleCameraChange}
          onRender={(areTilesLoading) => store.setState({ areTilesLoading })}
        />
      )}
      {/* A map without radar must not look like dry weather. */}
      {isRadarMissing && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
      <View
        testID="rewind-header"
        onLayout={(event) => measureEdge('top', event)}
        style={[styles.section, styles.header, { paddingTop: insets.top + SPACING.small }]}
      >
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
        <FloatingSurface style={styles.title}>
          <Icon name="play-back" size={16} color="accent" />
          <AppText variant="label" role="heading" maxScale={1.3} style={styles.titleText}>
            {t('rewind.title')}
          </AppText>
        </FloatingSurface>
        <IconButton icon="locate-outline" label={t('today.recenter')} onPress={recenterMap} />
      </View>
      <View style={[styles.section, styles.mapArea]}>
        {isRadarMissing && index !== -1 && (
          <Chip tone="stale" icon="alert-circle" label={t(FRAME_STATE_LABELS[frameState])} />
        )}
      </View>
      <View
        testID="rewind-footer"
        onLayout={(event) => measureEdge('bottom', event)}
        style={[styles.section, { paddingBottom: insets.bottom + SPACING.small }]}
      >
        <View style={styles.legend}>
          <LegendButton />
          <MapAttribution />
        </View>
        <RewindCard
          rewind={rewind}
          playback={playback}
          frameState={frameState}
          timeZone={place?.timeZone}
        />
      </View>
    </View>
  );
}

export function RewindScreen(): ReactNode {
  return (
    <ProGate feature="rewind">
      <RadarRewind />
    </ProGate>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  scrim: { backgroundColor: palette.scrim, opacity: 0.7, pointerEvents: 'none' },
  section: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, pointerEvents: 'box-none' },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.gutter,
  },
  titleText: { flexShrink: 1 },
  mapArea: { flex: 1, alignItems: 'center', paddingTop: SPACING.gutter, pointerEvents: 'none' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 6,
    pointerEvents: 'box-none',
  },
}));
