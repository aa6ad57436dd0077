import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { useAppTheme } from '@hooks/useAppTheme';

export function NavigationProvider({ children }: PropsWithChildren): ReactElement {
  const { colors, dark } = useAppTheme();
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
