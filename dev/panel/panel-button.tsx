import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { PANEL_COLORS } from './panel-colors';

interface PanelButtonProps {
  label: string;
  /** Set for an option of a switch, and absent for an action. */
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({ label, isSelected, onPress }: PanelButtonProps): ReactElement {
  const isOption = isSelected !== undefined;
  return (
    <Pressable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      style={({ pressed }) => [
        styles.button,
        isOption && styles.option,
        isSelected && styles.selectedOption,
        pressed && styles.pressed,
      ]}
      onPress={onPress}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.control,
  },
  option: { paddingVertical: 6, borderRadius: 16 },
  selectedOption: { backgroundColor: PANEL_COLORS.text },
  pressed: { opacity: 0.7 },
  label: { color: PANEL_COLORS.text, fontSize: 13, lineHeight: 18 },
  selectedLabel: { color: PANEL_COLORS.background },
});
