import Color from 'color';

import type { Flavour } from '@schemas/wrapper';

/** Artwork keeps its colours in every theme. */
export interface ArtworkColors {
  fill: string;
  stroke: string;
  highlight: string;
}

export const FLAVOUR_COLORS: Record<Flavour, ArtworkColors> = {
  cherry: { fill: '#D7263D', stroke: '#961528', highlight: '#FF8A96' },
  strawberry: { fill: '#F77FA5', stroke: '#C94874', highlight: '#FFC6D8' },
  lemon: { fill: '#F7D038', stroke: '#BF9410', highlight: '#FFF0A0' },
  orange: { fill: '#F78B2D', stroke: '#BE5A0C', highlight: '#FFC78F' },
  lime: { fill: '#7DC242', stroke: '#4A8A1C', highlight: '#C7EC9A' },
  grape: { fill: '#8456C9', stroke: '#563192', highlight: '#C4A6F2' },
  milk: { fill: '#94603C', stroke: '#5F3920', highlight: '#CFA07A' },
  white: { fill: '#F6ECD9', stroke: '#B8A380', highlight: '#FFFFFF' },
};

export const PAPER_COLORS = {
  background: '#FFFBF2',
  outline: '#C9B79C',
  text: '#3B2A22',
  gloss: '#FFFFFF',
  shadow: '#2B1510',
};

const greyColorsByFlavour = new Map<Flavour, ArtworkColors>();

function convertToGrey(color: string): string {
  return Color(color)
    .grayscale()
    .mix(Color(color), 0.12)
    .mix(Color(PAPER_COLORS.background), 0.2)
    .hex();
}

/** The colours of a wrapper on a read-only day. */
export function getGreyFlavourColors(flavour: Flavour): ArtworkColors {
  const { fill, stroke, highlight } = FLAVOUR_COLORS[flavour];
  const greyColors = greyColorsByFlavour.get(flavour) ?? {
    fill: convertToGrey(fill),
    stroke: convertToGrey(stroke),
    highlight: convertToGrey(highlight),
  };
  greyColorsByFlavour.set(flavour, greyColors);
  return greyColors;
}

export const GOLD_COLORS: ArtworkColors = {
  fill: '#F2C15B',
  stroke: '#B07C1C',
  highlight: '#FFEBB5',
};
