import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { SurfaceCard } from '@components/atoms/SurfaceCard';
import { TextField } from '@components/atoms/TextField';
import type { VowEditor } from '@hooks/insights/useVowEditor';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { MAX_VOW_LENGTH } from '@schemas/vow';
import { SPACING } from '@styles/spacing';
import { BAR_MAX_FONT_SCALE } from '@styles/typography';

interface VowFieldProps {
  editor: VowEditor;
  onFocus: () => void;
  onBlur: () => void;
}

export function VowField({ editor, onFocus, onBlur }: VowFieldProps): ReactElement {
  const { t } = useTranslation();
  const { draftText, draftLength, isDraftTooLong, changeDraft, saveDraft } = editor;
  const errorMessage = isDraftTooLong
    ? t('insights.vow.tooLong', { maxLength: MAX_VOW_LENGTH })
    : null;
  useAnnouncement(errorMessage);

  // A field that unmounts while it has the focus emits no blur event.
  const emitBlur = useEffectEvent(onBlur);
  useEffect(() => () => emitBlur(), []);

  // No `maxLength`: it counts UTF-16 units, and it would silently cut pasted text.
  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <SectionLabel text={t('insights.vow.label')} />
        <AppText
          variant='labelMedium'
          color={isDraftTooLong ? 'primary' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {t('insights.vow.length', { length: draftLength, maxLength: MAX_VOW_LENGTH })}
        </AppText>
      </View>
      <TextField
        autoFocus
        aria-label={t('insights.vow.label')}
        placeholder={t('insights.vow.placeholder')}
        value={draftText ?? ''}
        autoComplete='off'
        returnKeyType='done'
        onChangeText={changeDraft}
        onSubmitEditing={() => saveDraft()}
        onFocus={onFocus}
        onBlur={onBlur}
      />
      {errorMessage !== null && (
        <AppText role='alert' variant='labelMedium' color='primary' maxFontSizeMultiplier={1.25}>
          {errorMessage}
        </AppText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
