import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/atoms/AppText';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { RadioOption } from '@components/atoms/RadioOption';
import { SectionLabel } from '@components/atoms/SectionLabel';
import { useAppTheme } from '@hooks/useAppTheme';
import { useIsShortScreen } from '@hooks/useIsShortScreen';
import { SHAPES, type Flavour, type Shape } from '@schemas/wrapper';
import { layoutStyles } from '@styles/layout';
import { RADIUS, SPACING } from '@styles/spacing';

interface ShapePickerProps {
  selectedShape: Shape;
  flavour: Flavour;
  onSelect: (shape: Shape) => void;
}

export function ShapePicker({ selectedShape, flavour, onSelect }: ShapePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={layoutStyles.column}>
      <SectionLabel text={t('wrapperForm.shapeLabel')} />
      <View role='radiogroup' aria-label={t('wrapperForm.shapeLabel')} style={layoutStyles.row}>
        {SHAPES.map(shape => {
          const isSelected = shape === selectedShape;
          return (
            <RadioOption
              key={shape}
              accessibilityLabel={t(`common.shape.${shape}`)}
              isSelected={isSelected}
              onSelect={() => onSelect(shape)}
              style={[
                styles.option,
                isSelected
                  ? [
                      styles.selectedOption,
                      { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
                    ]
                  : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
              ]}
            >
              <View style={layoutStyles.centered}>
                <WrapperArtwork shape={shape} flavour={flavour} size={isShortScreen ? 36 : 50} />
                <AppText
                  variant='labelSmall'
                  color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                >
                  {t(`common.shape.${shape}`)}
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
  option: { flex: 1, paddingVertical: SPACING.xs + 1, borderRadius: RADIUS.md, borderWidth: 1 },
  selectedOption: { paddingVertical: SPACING.xs, borderWidth: 2 },
});
