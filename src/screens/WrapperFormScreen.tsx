import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppButton } from '@components/atoms/AppButton';
import { ButtonRow } from '@components/atoms/ButtonRow';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { TextField } from '@components/atoms/TextField';
import { DiscardChangesDialog } from '@components/dialogs/DiscardChangesDialog';
import { ScreenHeader } from '@components/molecules/ScreenHeader';
import { FlavourPicker } from '@components/molecules/wrapperForm/FlavourPicker';
import { ShapePicker } from '@components/molecules/wrapperForm/ShapePicker';
import { TagHint } from '@components/molecules/wrapperForm/TagHint';
import { TagSuggestions } from '@components/molecules/wrapperForm/TagSuggestions';
import { WrapperPreview } from '@components/molecules/wrapperForm/WrapperPreview';
import { ScreenTemplate } from '@components/templates/ScreenTemplate';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFeedback } from '@hooks/useFeedback';
import { useScrollToFocusedField } from '@hooks/useScrollToFocusedField';
import { useToast } from '@hooks/useToast';
import { useWrapperForm } from '@hooks/wrapperForm/useWrapperForm';
import { useWrapperSaving } from '@hooks/wrapperForm/useWrapperSaving';
import type { ScreenProps } from '@navigation/routes';
import type { WrapperInput } from '@schemas/wrapper';
import { SPACING } from '@styles/spacing';

export function WrapperFormScreen({ navigation, route }: ScreenProps<'WrapperForm'>): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useFeedback();
  const { showFailure, hideToast } = useToast();
  const editedWrapperId = route.params?.wrapperId;
  const { editedWrapper, createWrapper, updateWrapper } = useWrapperSaving(editedWrapperId);
  const { input, tagError, hasUnsavedTag, suggestedTags, changeField, submitInput } =
    useWrapperForm(editedWrapper);
  const { scrollViewProps, onFieldLayout, onFieldFocus, onFieldBlur } = useScrollToFocusedField();

  function closeForm(): void {
    navigation.popTo('CurrentWeek');
  }

  async function saveNewWrapper(validInput: WrapperInput): Promise<void> {
    const result = await createWrapper(validInput);
    if (result.ok) {
      playFeedback('wrapperCreated');
      AccessibilityInfo.announceForAccessibility(
        t('wrapperForm.created', { tag: result.value.tag })
      );
      navigation.popTo('CurrentWeek', { createdWrapperId: result.value.id });
    } else {
      showFailure(result.reason);
    }
  }

  async function saveEditedWrapper(wrapperId: string, validInput: WrapperInput): Promise<void> {
    const result = await updateWrapper(wrapperId, validInput);
    if (!result.ok) {
      showFailure(result.reason);
    }
    // After midnight no retry can succeed.
    if (result.ok || result.reason === 'readOnlyDay') {
      closeForm();
    }
  }

  const { runAction: handleSave } = useAsyncAction(() => {
    hideToast();
    return submitInput(validInput =>
      editedWrapperId ? saveEditedWrapper(editedWrapperId, validInput) : saveNewWrapper(validInput)
    );
  });

  return (
    <ScreenTemplate
      scrollViewProps={scrollViewProps}
      header={
        <ScreenHeader
          title={t(editedWrapperId ? 'wrapperForm.editTitle' : 'wrapperForm.createTitle')}
          onClose={() => navigation.goBack()}
        />
      }
      footer={
        <ButtonRow>
          <AppButton mode='text' label={t('common.cancel')} onPress={closeForm} />
          <AppButton
            isExpanded
            isDisabled={tagError !== null}
            label={t(editedWrapperId ? 'common.save' : 'wrapperForm.createAction')}
            onPress={handleSave}
          />
        </ButtonRow>
      }
    >
      <WrapperPreview {...input} />
      <ShapePicker
        selectedShape={input.shape}
        flavour={input.flavour}
        onSelect={shape => changeField('shape', shape)}
      />
      <FlavourPicker
        selectedFlavour={input.flavour}
        onSelect={flavour => changeField('flavour', flavour)}
      />
      <SectionLabel text={t('wrapperForm.tagLabel')} />
      <View style={styles.tagField} onLayout={onFieldLayout}>
        <TextField
          aria-label={t('wrapperForm.tagLabel')}
          placeholder={t('wrapperForm.tagPlaceholder')}
          value={input.tag}
          autoCapitalize='none'
          autoComplete='off'
          returnKeyType='done'
          onChangeText={tag => changeField('tag', tag)}
          onFocus={onFieldFocus}
          onBlur={onFieldBlur}
        />
        <TagHint tagError={tagError} isFieldEmpty={input.tag === ''} />
        <TagSuggestions tags={suggestedTags} onSelect={tag => changeField('tag', tag)} />
      </View>
      <DiscardChangesDialog hasChanges={hasUnsavedTag} />
    </ScreenTemplate>
  );
}

const styles = StyleSheet.create({
  tagField: { gap: SPACING.xs, marginTop: -SPACING.xs },
});
