import { useNavigation } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTranslator } from '../../state/settings/preferences';
import { createStylesHook } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A modal bottom sheet, open while it is mounted. It fits its content and scrolls if it must. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const t = useTranslator();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  // A Modal stays above every screen, including the warning that a notification opens.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.small)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withTiming(0));
      }
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + SPACING.gap }]}
        >
          <Animated.View
            aria-modal
            onAccessibilityEscape={onClose}
            onLayout={() => offsetY.set(withTiming(0))}
            style={[styles.sheet, position]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText variant="headline" role="heading" style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.gutter },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.background,
    borderTopLeftRadius: RADIUS.card + SPACING.small,
    borderTopRightRadius: RADIUS.card + SPACING.small,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.small,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tiny,
  },
  title: { flex: 1, marginLeft: 6 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.small },
}));
