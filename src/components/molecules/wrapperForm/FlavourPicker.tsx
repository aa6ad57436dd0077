import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlavourSwatch } from '@components/atoms/artwork/FlavourSwatch';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { SwatchOption } from '@components/molecules/SwatchOption';
import { useIsLargeText } from '@hooks/useIsLargeText';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import { FLAVOURS, type Flavour } from '@schemas/wrapper';
import { SPACING } from '@styles/spacing';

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
        {FLAVOURS.map(flavour => (
          <SwatchOption
            key={flavour}
            name={t(`common.flavour.${flavour}`)}
            width={isLargeText ? '50%' : '25%'}
            isSelected={flavour === selectedFlavour}
            onSelect={() => onSelect(flavour)}
          >
            <FlavourSwatch flavour={flavour} size={isShortScreen ? 28 : 44} />
          </SwatchOption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  group: { flexDirection: 'row', flexWrap: 'wrap' },
});
