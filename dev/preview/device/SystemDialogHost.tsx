import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { dialogStore } from './dialogStore';

// The dialog belongs to the simulated operating system, so it does not use the app's theme.
const SYSTEM_COLORS = {
  backdrop: '#00000059',
  surface: '#F2F2F7',
  pressed: '#DCDCE2',
  separator: '#C6C6CB',
  text: '#111114',
  action: '#0062CC',
};

export function SystemDialogHost({ children }: PropsWithChildren): ReactNode {
  const { dialog } = useStore(dialogStore);
  return (
    <>
      {children}
      {dialog && (
        <Modal transparent aria-label={dialog.title}>
          <View style={styles.backdrop}>
            <View style={styles.dialog}>
              <ScrollView contentContainerStyle={styles.content}>
                <Text style={styles.title}>{dialog.title}</Text>
                <Text style={styles.message}>{dialog.message}</Text>
              </ScrollView>
              {dialog.buttonLabels.map((label) => (
                <Pressable
                  key={label}
                  role="button"
                  onPress={() => dialog.pressButton(label)}
                  style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
                >
                  <Text style={styles.buttonLabel}>{label}</Text>
                </Pressable>
              ))}
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SYSTEM_COLORS.backdrop,
  },
  dialog: {
    width: 280,
    maxHeight: '70%',
    overflow: 'hidden',
    borderRadius: 14,
    backgroundColor: SYSTEM_COLORS.surface,
  },
  content: { gap: 6, padding: 18 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center', color: SYSTEM_COLORS.text },
  message: { fontSize: 13, textAlign: 'center', color: SYSTEM_COLORS.text },
  button: {
    minHeight: 44,
    justifyContent: 'center',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: SYSTEM_COLORS.separator,
  },
  pressedButton: { backgroundColor: SYSTEM_COLORS.pressed },
  buttonLabel: { fontSize: 17, textAlign: 'center', color: SYSTEM_COLORS.action },
});
