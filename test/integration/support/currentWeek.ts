import { screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import type { Frame, Point } from '@domain/dropTargets';
import { DAY_PARTS, type DayPart } from '@schemas/calendar';

import { startPan } from './gestures';

export const TODAY = '2027-01-13';
export const YESTERDAY = '2027-01-12';
export const TOMORROW = '2027-01-14';
export const BEFORE_MIDNIGHT = `${TODAY}T23:59`;

const ROW_HEIGHT = 100;
const WRAPPER_SIZE = 60;
const LABEL_WIDTH = 100;
const ROW_TEST_IDS = [
  ...DAY_PARTS.map(part => `day-part-${part}`),
  `day-${YESTERDAY}`,
  `day-${TOMORROW}`,
];

function getRowWrapperTestIds(rowTestId: string): string[] {
  const row = screen.queryByTestId(rowTestId);
  const wrapperViews = row ? within(row).queryAllByTestId(/^wrapper-(?!motion|shift)/) : [];
  return wrapperViews.map(view => view.props.testID);
}

/** Lays out today's three parts, yesterday and tomorrow as rows of wrappers. */
function getFrame(testId: string | undefined): Frame {
  if (testId === 'current-week-viewport') {
    return { x: 0, y: 0, width: 390, height: 700 };
  }
  for (const [rowIndex, rowTestId] of ROW_TEST_IDS.entries()) {
    const y = rowIndex * ROW_HEIGHT;
    if (testId === rowTestId) {
      return { x: 0, y, width: 390, height: ROW_HEIGHT };
    }
    const index = getRowWrapperTestIds(rowTestId).indexOf(testId ?? '');
    if (index >= 0) {
      return { x: LABEL_WIDTH + index * WRAPPER_SIZE, y, width: WRAPPER_SIZE, height: ROW_HEIGHT };
    }
  }
  return { x: 0, y: 0, width: 0, height: 0 };
}

/** A point in a row, before the wrapper at `index`. The default is after the last one. */
export function getRowPoint(rowTestId: string, index = 4): Point {
  return { x: LABEL_WIDTH + index * WRAPPER_SIZE, y: getFrame(rowTestId).y + ROW_HEIGHT / 2 };
}

/** Drags a wrapper to `destination` and keeps the pointer down. */
export async function startWrapperDrag(wrapperId: string, destination: Point) {
  const { x, y, width, height } = getFrame(`wrapper-${wrapperId}`);
  jest.spyOn(View.prototype, 'getBoundingClientRect').mockImplementation(function (this: {
    props: { testID?: string };
  }) {
    return getFrame(this.props.testID);
  });
  const pan = await startPan(`wrapper-pan-${wrapperId}`, {
    absoluteX: x + width / 2,
    absoluteY: y + height / 2,
  });
  await pan.move({ absoluteX: destination.x, absoluteY: destination.y });
  return pan;
}

export async function dragWrapper(wrapperId: string, destination: Point) {
  const pan = await startWrapperDrag(wrapperId, destination);
  await pan.release();
}

/** The tags of today's wrappers in `part`, in display order. */
export function getPartTags(part: DayPart): string[] {
  const row = screen.getByTestId(`day-part-${part}`, { includeHiddenElements: true });
  return within(row)
    .queryAllByRole('button', { includeHiddenElements: true })
    .map(button => button.props.accessibilityLabel.split(', ')[1]);
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}
