import { StyleSheet } from 'react-native';

/** Independent of the app's theme, so that debug tools are never mistaken for the product. */
export const DEBUG_COLORS = {
  backdrop: '#00000080',
  background: '#1f2428',
  button: '#3a434b',
  desktop: '#e9e7e6',
  selectedButton: '#1f6feb',
  shadow: '#00000033',
  text: '#f0f3f6',
};

export const debugStyles = StyleSheet.create({
  heading: { color: DEBUG_COLORS.text, fontSize: 13, fontWeight: '700' },
  panelContent: { gap: 12, padding: 12 },
  text: { color: DEBUG_COLORS.text, fontSize: 13 },
});
