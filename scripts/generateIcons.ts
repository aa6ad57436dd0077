// Renders every icon and splash image in src/assets/app from the SVG files in its artwork directory.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/app');
const CANVAS_SIZE = 96;
const CENTER = CANVAS_SIZE / 2;
const DROP_ROTATION_DEGREES = -35;
/** Android shows the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_SCALE = 72 / 108;

interface ImageSpecification {
  pixelSize: number;
  /** SVG fragments on the 96-unit canvas, from back to front. */
  layers: string[];
}

function createLayer(fileName: string, scale: number, rotationDegrees: number): string {
  const artwork = readFileSync(path.join(OUTPUT_DIRECTORY, 'artwork', fileName), 'utf8');
  const transform = [
    `translate(${CENTER} ${CENTER})`,
    `rotate(${rotationDegrees})`,
    `scale(${scale})`,
    `translate(${-CENTER} ${-CENTER})`,
  ].join(' ');
  return `<g transform="${transform}">${artwork}</g>`;
}

function createDropLayer(scale: number): string {
  const drop = createLayer('drop.svg', scale, DROP_ROTATION_DEGREES);
  return `<filter id="shadow" x="-20%" y="-20%" width="140%" height="140%">
      <feDropShadow dy="${2.6 * scale}" stdDeviation="${1.8 * scale}" flood-color="#5A0B2B" flood-opacity=".3"/>
    </filter>
    <g filter="url(#shadow)">${drop}</g>`;
}

function createSilhouetteLayer(scale: number): string {
  return createLayer('drop-silhouette.svg', scale, DROP_ROTATION_DEGREES);
}

function createBackgroundLayer(scale: number): string {
  return createLayer('background.svg', scale, 0);
}

function createDiscLayer(color: string): string {
  return `<circle cx="${CENTER}" cy="${CENTER}" r="${CENTER}" fill="${color}"/>`;
}

const IMAGES: Record<string, ImageSpecification> = {
  icon: { pixelSize: 1024, layers: [createBackgroundLayer(1), createDropLayer(0.95)] },
  // iOS draws its own dark background behind this one.
  'icon-dark': { pixelSize: 1024, layers: [createDropLayer(0.95)] },
  'adaptive-background': { pixelSize: 1024, layers: [createBackgroundLayer(ADAPTIVE_SCALE)] },
  'adaptive-foreground': { pixelSize: 1024, layers: [createDropLayer(0.84 * ADAPTIVE_SCALE)] },
  'adaptive-monochrome': {
    pixelSize: 1024,
    layers: [createSilhouetteLayer(0.72 * ADAPTIVE_SCALE)],
  },
  'notification-icon': { pixelSize: 96, layers: [createSilhouetteLayer(1.05)] },
  'splash-light': { pixelSize: 768, layers: [createDiscLayer('#FFD9E2'), createDropLayer(0.8)] },
  'splash-dark': { pixelSize: 768, layers: [createDiscLayer('#38252C'), createDropLayer(0.8)] },
  'watch-icon': { pixelSize: 1024, layers: [createBackgroundLayer(1), createDropLayer(0.84)] },
  'watch-drop': { pixelSize: 192, layers: [createDropLayer(1)] },
};

for (const [name, { pixelSize, layers }] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${layers.join('')}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelSize },
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), renderer.render().asPng());
}
