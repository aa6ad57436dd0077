import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { AppIconButton } from '@components/atoms/AppIconButton';
import { InlineMessage } from '@components/atoms/InlineMessage';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { DamagedPackMessage } from '@components/organisms/packDetail/DamagedPackMessage';
import { LoadedPack } from '@components/organisms/packDetail/LoadedPack';
import { PackRemovalDialog } from '@components/organisms/packDetail/PackRemovalDialog';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { getPackRange } from '@domain/packRanges';
import { usePackDetail } from '@hooks/packs/usePackDetail';
import type { ScreenProps } from '@navigation/routes';
import { layoutStyles } from '@styles/layout';
import { formatDayRange } from '@translations/dateFormats';

const DIALOG_ACTIONS = ['restore', 'delete'] as const;

export function PackDetailScreen({ route }: ScreenProps<'PackDetail'>): ReactElement {
  const { t } = useTranslation();
  const { pack, summary, isDamaged } = usePackDetail(route.params.packId);
  const [dialogAction, setDialogAction] = useState<(typeof DIALOG_ACTIONS)[number] | null>(null);

  if (!pack) {
    return (
      <ScreenTemplate header={<ScreenHeader title={t('packDetail.missingTitle')} />}>
        <InlineMessage message={t('failure.notFound')} />
      </ScreenTemplate>
    );
  }

  const header = (
    <ScreenHeader
      title={formatDayRange(getPackRange(pack), 'shortDayMonth')}
      actions={
        <AppIconButton
          icon='trash-can-outline'
          accessibilityLabel={t('packDetail.delete.action')}
          onPress={() => setDialogAction('delete')}
        />
      }
    />
  );

  return (
    <>
      {summary ? (
        <LoadedPack
          header={header}
          summary={summary}
          onRestore={() => setDialogAction('restore')}
        />
      ) : (
        <ScreenTemplate header={header}>
          {isDamaged ? (
            <DamagedPackMessage pack={pack} />
          ) : (
            <ActivityIndicator
              size='large'
              aria-label={t('packDetail.loading')}
              style={layoutStyles.fill}
            />
          )}
        </ScreenTemplate>
      )}
      {DIALOG_ACTIONS.map(action => (
        <PackRemovalDialog
          key={action}
          action={action}
          pack={pack}
          isVisible={dialogAction === action}
          onClose={() => setDialogAction(null)}
        />
      ))}
    </>
  );
}
