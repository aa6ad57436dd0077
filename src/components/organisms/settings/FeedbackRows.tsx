import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchListRow } from '@components/molecules/ListRow';
import { useSettingsUpdate } from '@hooks/settings/useSettingsUpdate';
import { useReducedMotion } from '@hooks/useReducedMotion';
import { useSetting } from '@hooks/useSetting';

export function FeedbackRows(): ReactElement {
  const { t } = useTranslation();
  const { applySettings } = useSettingsUpdate();
  const isMotionReduced = useReducedMotion();
  const areHapticsOn = useSetting('haptics');
  const areSoundsOn = useSetting('sounds');
  const isTiltHighlightOn = useSetting('tiltLight');

  return (
    <>
      <SwitchListRow
        icon='vibrate'
        title={t('settings.haptics.title')}
        description={t('settings.haptics.description')}
        isOn={areHapticsOn}
        onChange={isOn => applySettings({ haptics: isOn })}
      />
      <SwitchListRow
        icon='volume-medium'
        title={t('settings.sounds.title')}
        description={t('settings.sounds.description')}
        isOn={areSoundsOn}
        onChange={isOn => applySettings({ sounds: isOn })}
      />
      <SwitchListRow
        icon='creation-outline'
        title={t('settings.tiltLight.title')}
        description={t(
          isMotionReduced ? 'settings.tiltLight.reducedMotion' : 'settings.tiltLight.description'
        )}
        isOn={isTiltHighlightOn}
        onChange={isOn => applySettings({ tiltLight: isOn })}
      />
    </>
  );
}
