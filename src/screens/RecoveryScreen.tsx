import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@components/atoms/AppButton';
import { PackArtwork } from '@components/atoms/artwork/PackArtwork';
import { ButtonRow } from '@components/atoms/ButtonRow';
import { ConfirmationDialog } from '@components/dialogs/ConfirmationDialog';
import { IllustratedMessage, MESSAGE_ARTWORK_SIZE } from '@components/molecules/IllustratedMessage';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { useJournalErasure } from '@hooks/journalData/useJournalErasure';
import { useRecovery } from '@hooks/startup/useRecovery';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useToast } from '@hooks/useToast';

interface RecoveryScreenProps {
  cause: 'damaged' | 'unsupportedVersion';
}

export function RecoveryScreen({ cause }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { retryLoading, verifyOwner, saveRawCopy } = useRecovery();
  const eraseJournal = useJournalErasure();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  const { runAction: handleRetry } = useAsyncAction(async () => {
    if (!(await retryLoading())) {
      showToast({ message: t('startup.retryFailed') });
    }
  });

  const { runAction: handleSaveCopy } = useAsyncAction(async () => {
    const result = await saveRawCopy();
    if (result !== 'cancelled') {
      showToast({ message: t(`startup.copyResult.${result}`) });
    }
  });

  const { runAction: handleStartOver } = useAsyncAction(async () => {
    setIsConfirmingErase(await verifyOwner());
  });

  return (
    <ScreenTemplate
      footer={
        <>
          <AppButton label={t('common.retry')} onPress={handleRetry} />
          <ButtonRow>
            <AppButton
              mode='tonal'
              isExpanded
              label={t('startup.saveCopy')}
              onPress={handleSaveCopy}
            />
            {cause === 'damaged' && (
              <AppButton
                mode='text'
                isExpanded
                label={t('startup.startOver')}
                onPress={handleStartOver}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <IllustratedMessage
        artwork={<PackArtwork flavour='strawberry' size={MESSAGE_ARTWORK_SIZE} />}
        title={t(`startup.${cause}.title`)}
        body={t(`startup.${cause}.body`)}
      />
      <ConfirmationDialog
        isVisible={isConfirmingErase}
        title={t('startup.startOverTitle')}
        message={t('startup.startOverMessage')}
        confirmLabel={t('startup.startOverConfirm')}
        isDestructive
        onConfirm={eraseJournal}
        onClose={() => setIsConfirmingErase(false)}
      />
    </ScreenTemplate>
  );
}
