import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorSchemeSwatch } from '@components/atoms/artwork/ColorSchemeSwatch';
import { ThemeSwatch } from '@components/atoms/artwork/ThemeSwatch';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { SwatchPicker } from '@components/molecules/settings/SwatchPicker';
import { useSettingsUpdate } from '@hooks/settings/useSettingsUpdate';
import { useIsNarrowScreen } from '@hooks/useIsNarrowScreen';
import { useSetting } from '@hooks/useSetting';
import { COLOR_SCHEME_SETTINGS, THEME_NAMES } from '@schemas/settings';

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const { applySettings } = useSettingsUpdate();
  const colorScheme = useSetting('window');
  const themeName = useSetting('icing');
  const swatchSize = useIsNarrowScreen() ? 42 : 54;

  return (
    <SurfaceCard>
      <SwatchPicker
        label={t('settings.colorScheme.label')}
        options={COLOR_SCHEME_SETTINGS.map(value => ({
          value,
          name: t(`settings.colorScheme.${value}`),
          swatch: <ColorSchemeSwatch colorScheme={value} themeName={themeName} size={swatchSize} />,
        }))}
        selectedValue={colorScheme}
        onSelect={value => applySettings({ window: value })}
      />
      <SwatchPicker
        label={t('settings.theme.label')}
        options={THEME_NAMES.map(value => ({
          value,
          name: t(`settings.theme.${value}`),
          swatch: <ThemeSwatch themeName={value} size={swatchSize} />,
        }))}
        selectedValue={themeName}
        onSelect={value => applySettings({ icing: value })}
      />
    </SurfaceCard>
  );
}
