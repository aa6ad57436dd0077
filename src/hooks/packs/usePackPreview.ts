import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeekSummary } from '@domain/weekSummary';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFeedback } from '@hooks/useFeedback';
import { useJournalStore } from '@hooks/useJournalStore';
import { useToast } from '@hooks/useToast';
import type { DayRange } from '@schemas/calendar';
import { selectPackPreview } from '@store/selectors';
import { formatDayRange } from '@translations/dateFormats';

interface PackPreview {
  summary: WeekSummary;
  /** True only once the pack is stored. */
  isCreated: boolean;
  confirmPack: () => void;
}

/** Reports a created pack when the screen closes, whichever way it closes. */
export function usePackPreview(range: DayRange): PackPreview {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playFeedback = useFeedback();
  const { showToast, showFailure, hideToast } = useToast();
  const summary = useJournalStore(state => selectPackPreview(state, range));
  const createPack = useJournalStore(state => state.createPack);
  const [isCreated, setIsCreated] = useState(false);
  const message = t('packPreview.createdMessage', {
    range: formatDayRange(summary.range, 'shortDayMonth'),
  });

  const { runAction: confirmPack } = useAsyncAction(async () => {
    hideToast();
    const result = await createPack(range);
    if (!result.ok) {
      showFailure(result.reason);
      return;
    }
    playFeedback('packCreated');
    setIsCreated(true);
    if (!navigation.isFocused()) {
      // The screen closed while the commit was running.
      showToast({ message });
    }
  });

  useEffect(
    () =>
      isCreated ? navigation.addListener('beforeRemove', () => showToast({ message })) : undefined,
    [isCreated, message, navigation, showToast]
  );

  return { summary, isCreated, confirmPack };
}
