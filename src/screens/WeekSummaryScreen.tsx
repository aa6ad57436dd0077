import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { InlineMessage } from '@components/atoms/InlineMessage';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { ChartCaption } from '@components/molecules/weekSummary/ChartCaption';
import { DayCountList } from '@components/molecules/weekSummary/DayCountList';
import { WeekSummaryChart } from '@components/molecules/weekSummary/WeekSummaryChart';
import { WeekSummaryDetails } from '@components/molecules/weekSummary/WeekSummaryDetails';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { useCurrentWeekSummary } from '@hooks/packs/useCurrentWeekSummary';
import { useArtworkWidth } from '@hooks/useArtworkWidth';
import type { ScreenProps } from '@navigation/routes';
import { formatDayRange } from '@translations/dateFormats';

export function WeekSummaryScreen({ navigation }: ScreenProps<'WeekSummary'>): ReactElement {
  const { t } = useTranslation();
  const chartSize = useArtworkWidth();
  const { summary, today, hasDamagedPack, canPackCurrentWeek } = useCurrentWeekSummary();
  const isEmpty = summary.count === 0 && !hasDamagedPack;

  function renderFooter(): ReactElement | undefined {
    if (isEmpty) {
      return (
        <AppButton
          icon='plus'
          label={t('weekSummary.createAction')}
          onPress={() => navigation.navigate('WrapperForm')}
        />
      );
    }
    return canPackCurrentWeek ? (
      <AppButton
        icon='gift-outline'
        label={t('packPreview.title')}
        onPress={() => navigation.navigate('PackPreview', { range: summary.range })}
      />
    ) : undefined;
  }

  return (
    <ScreenTemplate
      header={
        <ScreenHeader
          title={t('weekSummary.title')}
          caption={formatDayRange(summary.range, 'shortDayMonth')}
        />
      }
      footer={renderFooter()}
    >
      {hasDamagedPack && <InlineMessage message={t('weekSummary.damagedPackNotice')} />}
      <WeekSummaryChart summary={summary} size={chartSize} today={today} />
      {isEmpty && (
        <ChartCaption title={t('weekSummary.emptyTitle')} body={t('weekSummary.emptyBody')} />
      )}
      <WeekSummaryDetails summary={summary} />
      <DayCountList summary={summary} />
    </ScreenTemplate>
  );
}
