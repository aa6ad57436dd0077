import { StyleSheet } from 'react-native';

/** Independent of the app's theme, so that debug tools are never mistaken for the product. */
export const DEBUG_COLORS = {
  backdrop: '#00000080',
  background: '#1f2428',
  button: '#3a434b',
  selectedButton: '#1f6feb',
  text: '#f0f3f6',
};

export const debugStyles = StyleSheet.create({
  heading: { color: DEBUG_COLORS.text, fontSize: 13, fontWeight: '700' },
  text: { color: DEBUG_COLORS.text, fontSize: 13 },
});
