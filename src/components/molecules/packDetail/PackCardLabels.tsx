import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FlavourSwatch } from '@components/atoms/artwork/FlavourSwatch';
import { WrapperArtwork } from '@components/atoms/artwork/WrapperArtwork';
import { getPeakDayPart } from '@domain/weekHighlights';
import type { WeekSummary } from '@domain/weekSummary';
import type { Wrapper } from '@schemas/wrapper';
import { FLAVOUR_COLORS } from '@styles/artworkColors';

import { PackCardLabel, type PackCardLabelContent } from './PackCardLabel';

const ROTATIONS_DEGREES = [-3, 1.5, -1.5];

export const MAX_CARD_LABEL_COUNT = ROTATIONS_DEGREES.length;

function getTagLabel({ tag, flavour }: Wrapper): PackCardLabelContent {
  return { text: tag, borderColor: FLAVOUR_COLORS[flavour].stroke };
}

function getSummaryLabels(
  t: TFunction,
  { topShape, topFlavour, byPart }: WeekSummary,
  scale: number
): PackCardLabelContent[] {
  if (!topShape || !topFlavour) {
    return [{ text: t('packDetail.card.empty') }];
  }
  const peakPart = getPeakDayPart(byPart);
  return [
    {
      caption: t('weekSummary.topShape'),
      text: t(`common.shape.${topShape}`),
      artwork: <WrapperArtwork shape={topShape} flavour={topFlavour} size={32 * scale} />,
    },
    {
      caption: t('weekSummary.topFlavour'),
      text: t(`common.flavour.${topFlavour}`),
      artwork: <FlavourSwatch flavour={topFlavour} size={22 * scale} />,
    },
    {
      caption: t('packDetail.card.peakPart'),
      text: t(peakPart ? `common.dayPart.${peakPart}` : 'packDetail.card.noPeakPart'),
    },
  ];
}

interface PackCardLabelsProps {
  summary: WeekSummary;
  /** Their tags replace the favourites. */
  tagWrappers: Wrapper[];
  scale: number;
}

export function PackCardLabels({ summary, tagWrappers, scale }: PackCardLabelsProps): ReactElement {
  const { t } = useTranslation();
  const labels =
    tagWrappers.length > 0 ? tagWrappers.map(getTagLabel) : getSummaryLabels(t, summary, scale);

  return (
    <View style={[styles.row, { gap: 6 * scale }]}>
      {labels.map((label, index) => (
        <PackCardLabel
          key={index}
          {...label}
          scale={scale}
          rotationDegrees={ROTATIONS_DEGREES[index] ?? 0}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
