import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { DayDropZone } from '@domain/dropTargets';
import type { WrapperPosition } from '@domain/wrappers';
import { useFeedback } from '@hooks/useFeedback';
import { useJournalStoreApi } from '@hooks/useJournalStore';
import { useToast } from '@hooks/useToast';
import type { Wrapper } from '@schemas/wrapper';
import type { ActionFailureReason } from '@store/actionResult';

interface WrapperActions {
  moveWrapper: (wrapper: Wrapper, position: WrapperPosition) => Promise<void>;
  /** Offers Undo. Resolves to false if the wrapper is still there. */
  deleteWrapper: (wrapper: Wrapper) => Promise<boolean>;
  /** Tells the user that no wrapper can be moved to or from a day of this kind. */
  rejectMove: (kind: DayDropZone['kind']) => void;
}

/** The store's wrapper actions, each with its haptic, toast and announcement. */
export function useWrapperActions(): WrapperActions {
  const { t } = useTranslation();
  const store = useJournalStoreApi();
  const playFeedback = useFeedback();
  const { showToast, showFailure } = useToast();

  function reportFailure(reason: ActionFailureReason): void {
    playFeedback('actionRejected');
    showFailure(reason);
  }

  function rejectMove(kind: DayDropZone['kind']): void {
    playFeedback('actionRejected');
    showToast({
      message: t(kind === 'futureDay' ? 'currentWeek.futureDayMessage' : 'failure.readOnlyDay'),
    });
  }

  async function moveWrapper(wrapper: Wrapper, position: WrapperPosition): Promise<void> {
    const result = await store.getState().moveWrapper(wrapper.id, position);
    if (!result.ok) {
      reportFailure(result.reason);
      return;
    }
    playFeedback('wrapperDropped');
    const values = { tag: wrapper.tag, part: t(`common.dayPart.${position.part}`) };
    AccessibilityInfo.announceForAccessibility(
      position.index === undefined
        ? t('currentWeek.action.moved', values)
        : t('currentWeek.action.reordered', { ...values, position: position.index + 1 })
    );
  }

  function showUndoToast(wrapper: Wrapper): void {
    const action = {
      label: t('currentWeek.action.undo'),
      onPress: (): void =>
        void store
          .getState()
          .restoreWrapper(wrapper)
          .then(result => {
            if (!result.ok && result.reason === 'saveFailed') {
              // The toast holds the only copy of the wrapper, so it offers Undo again.
              showToast({ message: t('failure.saveFailed'), action });
            } else if (!result.ok) {
              reportFailure(result.reason);
            }
          }),
    };
    showToast({ message: t('currentWeek.action.deleted', { tag: wrapper.tag }), action });
  }

  async function deleteWrapper(wrapper: Wrapper): Promise<boolean> {
    const result = await store.getState().deleteWrapper(wrapper.id);
    if (result.ok) {
      showUndoToast(result.value);
    } else {
      reportFailure(result.reason);
    }
    return result.ok;
  }

  return { moveWrapper, deleteWrapper, rejectMove };
}
