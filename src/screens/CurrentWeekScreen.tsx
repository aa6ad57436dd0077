import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import type { ScreenProps } from '@navigation/routes';

export function CurrentWeekScreen({ navigation }: ScreenProps<'CurrentWeek'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenTemplate
      footer={
        <AppButton
          icon='plus'
          label={t('wrapperForm.createTitle')}
          onPress={() => navigation.navigate('WrapperForm')}
        />
      }
    />
  );
}
