import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonListRow } from '@components/molecules/ListRow';
import { ListSection } from '@components/molecules/ListSection';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { AppFooter } from '@components/molecules/settings/AppFooter';
import { EraseJournalRow } from '@components/organisms/journalData/EraseJournalRow';
import { JournalDataRows } from '@components/organisms/journalData/JournalDataRows';
import { AppearanceCard } from '@components/organisms/settings/AppearanceCard';
import { ClearingDayRow } from '@components/organisms/settings/ClearingDayRow';
import { DeleteCurrentWeekRow } from '@components/organisms/settings/DeleteCurrentWeekRow';
import { FeedbackRows } from '@components/organisms/settings/FeedbackRows';
import { ReminderRows } from '@components/organisms/settings/ReminderRows';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { useServices } from '@hooks/useServices';
import type { ScreenProps } from '@navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  return (
    <ScreenTemplate header={<ScreenHeader title={t('settings.title')} />}>
      <AppearanceCard />
      <ListSection title={t('settings.section.week')}>
        <ClearingDayRow />
        <ReminderRows />
      </ListSection>
      <ListSection title={t('settings.section.feedback')}>
        <FeedbackRows />
      </ListSection>
      <ListSection title={t('settings.section.journal')}>
        <JournalDataRows />
        <ButtonListRow
          icon='replay'
          title={t('settings.replayOnboarding.title')}
          description={t('settings.replayOnboarding.description')}
          onPress={() => navigation.navigate('OnboardingReplay')}
        />
      </ListSection>
      <ListSection title={t('erase.sectionTitle')}>
        <DeleteCurrentWeekRow />
        <EraseJournalRow />
      </ListSection>
      <AppFooter version={appVersion} />
    </ScreenTemplate>
  );
}
