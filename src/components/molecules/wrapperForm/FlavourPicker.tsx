import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { FlavourSwatch } from '@components/atoms/artwork/FlavourSwatch';
import { RadioOption } from '@components/atoms/RadioOption';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { SelectionRing } from '@components/atoms/SelectionRing';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import { FLAVOURS, type Flavour } from '@schemas/wrapper';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';

interface FlavourPickerProps {
  selectedFlavour: Flavour;
  onSelect: (flavour: Flavour) => void;
}

export function FlavourPicker({ selectedFlavour, onSelect }: FlavourPickerProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.section}>
      <SectionLabel text={t('wrapperForm.flavourLabel')} />
      <View role='radiogroup' aria-label={t('wrapperForm.flavourLabel')} style={styles.group}>
        {FLAVOURS.map(flavour => {
          const isSelected = flavour === selectedFlavour;
          return (
            <RadioOption
              key={flavour}
              accessibilityLabel={t(`common.flavour.${flavour}`)}
              isSelected={isSelected}
              onSelect={() => onSelect(flavour)}
              style={[styles.option, { width: isLargeText ? '50%' : '25%' }]}
            >
              <View style={layoutStyles.centered}>
                <SelectionRing isSelected={isSelected}>
                  <FlavourSwatch flavour={flavour} size={isShortScreen ? 28 : 44} />
                </SelectionRing>
                <AppText variant='labelSmall' color={isSelected ? 'primary' : 'onSurfaceVariant'}>
                  {t(`common.flavour.${flavour}`)}
                </AppText>
              </View>
            </RadioOption>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { paddingVertical: 2, borderRadius: RADIUS.md },
});
