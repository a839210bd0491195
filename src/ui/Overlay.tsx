import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useColors } from './theme';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Puts its children above everything else, over a backdrop that closes it. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  const { scrim } = useColors();
  // A keyboard left open by the screen behind would hide the sheet.
  const [fieldBehind] = useState(() => TextInput.State.currentlyFocusedInput());
  useEffect(() => fieldBehind?.blur(), [fieldBehind]);

  const content = (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
      />
      {children}
    </View>
  );

  // On iOS a Modal is presented by the nearest view controller, and is lost if that one is already
  // presenting or dismissing another. This overlay is added straight to the window.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
