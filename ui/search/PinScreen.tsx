import { isInCanada } from '@nordet/core/geo/canada';
import { useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPress } from '../../services/map/mapRenderer';
import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SHADOWS, SPACING } from '../../theme/tokens';
import { AppText } from '../components/AppText';
import { FloatingSurface } from '../components/FloatingSurface';
import { IconButton } from '../components/IconButton';
import { BaseMap } from '../map/BaseMap';
import { MapAttribution } from '../map/MapAttribution';
import { navigateBack } from '../navigation/navigateBack';
import { CenterPin } from './CenterPin';
import { PinForm } from './PinForm';
import { useInitialPinCamera } from './useInitialPinCamera';

export function PinScreen(): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const initialCamera = useInitialPinCamera();
  const [requestedCamera, setRequestedCamera] = useState(initialCamera);
  const [viewport, setViewport] = useState(initialCamera);

  function handlePress({ coordinates }: MapPress): void {
    const camera = { center: coordinates, zoom: viewport.zoom };
    Keyboard.dismiss();
    setRequestedCamera(camera);
    setViewport(camera);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={styles.map}>
        <BaseMap
          camera={requestedCamera}
          accessibilityLabel={t('search.pin.mapLabel')}
          hasAttribution={false}
          onPress={handlePress}
          onCameraChange={setViewport}
        />
        <CenterPin color={isInCanada(viewport.center) ? 'accent' : 'danger'} />
        <View style={[styles.header, { marginTop: insets.top }]}>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />
          <FloatingSurface style={styles.hint}>
            <AppText
              role="heading"
              variant="caption"
              weight="semibold"
              color="textPrimary"
              maxScale={1.3}
            >
              {t('search.pin.hint')}
            </AppText>
          </FloatingSurface>
        </View>
        <View style={styles.attribution}>
          <MapAttribution />
        </View>
      </View>
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.form, { paddingBottom: insets.bottom + SPACING.gap }]}
        >
          <PinForm point={viewport.center} />
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.surface },
  map: { flex: 1, justifyContent: 'space-between', marginBottom: -RADIUS.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.small,
    pointerEvents: 'box-none',
  },
  hint: { flexShrink: 1, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  attribution: {
    alignSelf: 'flex-end',
    marginRight: SPACING.gutter,
    marginBottom: RADIUS.card + SPACING.tiny,
  },
  panel: {
    maxHeight: '62%',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.floating,
  },
  form: { gap: SPACING.gap, padding: SPACING.gutter },
}));
