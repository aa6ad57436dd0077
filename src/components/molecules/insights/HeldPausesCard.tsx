import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@components/atoms/AppIcon';
import { ProgressRing } from '@components/atoms/ProgressRing';
import type { PauseInsights } from '@domain/insights';

import { CHART_HEIGHT, StatisticCard, type Statistic } from './StatisticCard';

function describeHeldPauses(t: TFunction, { currentWeek, allTime }: PauseInsights): Statistic {
  if (allTime.totalCount === 0) {
    return {
      value: t('insights.heldPauses.emptyTitle'),
      caption: t('insights.heldPauses.emptyBody'),
    };
  }
  return {
    value:
      currentWeek.totalCount > 0
        ? t('insights.heldPauses.ratio', { ...currentWeek })
        : t('insights.heldPauses.emptyWeek'),
    caption: t('insights.heldPauses.currentWeek'),
    footnote: t('insights.heldPauses.allTime', { ...allTime }),
  };
}

/** `pauses` is `null` while the history is loading. */
export function HeldPausesCard({ pauses }: { pauses: PauseInsights | null }): ReactElement {
  const { t } = useTranslation();
  const { heldCount = 0, totalCount = 0 } = pauses?.currentWeek ?? {};

  return (
    <StatisticCard
      label={t('insights.heldPauses.label')}
      chart={
        <ProgressRing size={CHART_HEIGHT} fraction={totalCount > 0 ? heldCount / totalCount : 0}>
          <AppIcon name={heldCount > 0 ? 'heart' : 'heart-outline'} color='primary' />
        </ProgressRing>
      }
      statistic={pauses && describeHeldPauses(t, pauses)}
    />
  );
}
