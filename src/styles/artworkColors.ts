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

const RETAINED_COLOR_RATIO = 0.24;
/** Read-only colours are mixed with these, which contrast with both light and dark surfaces. */
const BASE_GREYS: ArtworkColors = { fill: '#9A9491', stroke: '#57514F', highlight: '#B0AAA7' };
const BASE_GREY_RATIO = 0.5;

function convertToGrey(color: string, baseGrey: string): string {
  return Color(color)
    .grayscale()
    .mix(Color(color), RETAINED_COLOR_RATIO)
    .mix(Color(baseGrey), BASE_GREY_RATIO)
    .hex();
}

/** The colours of a wrapper on a read-only day. */
export function getGreyFlavourColors(flavour: Flavour): ArtworkColors {
  const { fill, stroke, highlight } = FLAVOUR_COLORS[flavour];
  const greyColors = greyColorsByFlavour.get(flavour) ?? {
    fill: convertToGrey(fill, BASE_GREYS.fill),
    stroke: convertToGrey(stroke, BASE_GREYS.stroke),
    highlight: convertToGrey(highlight, BASE_GREYS.highlight),
  };
  greyColorsByFlavour.set(flavour, greyColors);
  return greyColors;
}

export const GOLD_COLORS: ArtworkColors = {
  fill: '#F2C15B',
  stroke: '#B07C1C',
  highlight: '#FFEBB5',
};
