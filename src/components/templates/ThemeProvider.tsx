import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ReducedMotionContext, useSystemReducedMotion } from '@hooks/useReducedMotion';
import { useServices } from '@hooks/useServices';
import { useSetting } from '@hooks/useSetting';
import { createTheme } from '@styles/theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { systemAppearance } = useServices();
  const themeName = useSetting('icing');
  const colorSchemeSetting = useSetting('window');
  const systemColorScheme = useColorScheme() ?? 'light';
  const isMotionReduced = useSystemReducedMotion();
  const colorScheme = colorSchemeSetting === 'system' ? systemColorScheme : colorSchemeSetting;
  const theme = createTheme(themeName, colorScheme);
  const backgroundColor = theme.colors.background;

  useEffect(() => {
    systemAppearance.setColorScheme(colorSchemeSetting);
  }, [systemAppearance, colorSchemeSetting]);

  useEffect(() => {
    void systemAppearance.setBackgroundColor(backgroundColor);
  }, [systemAppearance, backgroundColor]);

  return (
    <ReducedMotionContext value={isMotionReduced}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </ReducedMotionContext>
  );
}
