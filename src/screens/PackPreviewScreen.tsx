import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { PackAnimation } from '@components/molecules/packPreview/PackAnimation';
import { PackFadeIn } from '@components/molecules/packPreview/PackFadeIn';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { ChartCaption } from '@components/molecules/weekSummary/ChartCaption';
import { DayCountList } from '@components/molecules/weekSummary/DayCountList';
import { WeekSummaryChart } from '@components/molecules/weekSummary/WeekSummaryChart';
import { WeekSummaryDetails } from '@components/molecules/weekSummary/WeekSummaryDetails';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { usePackPreview } from '@hooks/packs/usePackPreview';
import { useArtworkWidth } from '@hooks/useArtworkWidth';
import { useReducedMotion } from '@hooks/useReducedMotion';
import type { ScreenProps } from '@navigation/routes';
import { formatDayRange } from '@translations/dateFormats';

export function PackPreviewScreen({ navigation, route }: ScreenProps<'PackPreview'>): ReactElement {
  const { t } = useTranslation();
  const chartSize = useArtworkWidth();
  const isMotionReduced = useReducedMotion();
  const { summary, isCreated, confirmPack } = usePackPreview(route.params.range);
  const { count } = summary;

  function closePreview(): void {
    // A link may have opened another screen during the animation.
    if (navigation.isFocused()) {
      navigation.popTo('CurrentWeek');
    }
  }

  const header = (
    <ScreenHeader
      title={t('packPreview.title')}
      caption={formatDayRange(summary.range, 'shortDayMonth')}
    />
  );

  if (isCreated) {
    return (
      // The key resets the scroll position that the preview had.
      <ScreenTemplate key='created' header={header}>
        {isMotionReduced ? (
          <PackFadeIn summary={summary} onEnd={closePreview} />
        ) : (
          <PackAnimation summary={summary} chartSize={chartSize} onEnd={closePreview} />
        )}
      </ScreenTemplate>
    );
  }

  return (
    <ScreenTemplate
      header={header}
      footer={
        <AppButton
          icon='gift-outline'
          label={t('packPreview.createAction')}
          onPress={confirmPack}
        />
      }
    >
      <WeekSummaryChart summary={summary} size={chartSize} />
      <ChartCaption
        title={t(count > 0 ? 'packPreview.heading' : 'packPreview.emptyHeading')}
        body={count > 0 ? t('packPreview.body', { count }) : t('packPreview.emptyBody')}
      />
      <WeekSummaryDetails summary={summary} />
      <DayCountList summary={summary} />
    </ScreenTemplate>
  );
}
