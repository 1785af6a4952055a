import { type Box, getCenterX, getCenterY, getHorizontalGap, getVerticalGap } from '../../layout/geometry';
import type { Cell } from '../cells/cell';

/** The direction along which the days or the times of a grid follow each other. */
export interface Axis {
  getCenter: (box: Box) => number;
  getGap: (first: Box, second: Box) => number;
  moveCell: (cell: Cell, distance: number) => Cell;
}

export const HORIZONTAL_AXIS: Axis = {
  getCenter: getCenterX,
  getGap: getHorizontalGap,
  moveCell: (cell, distance) => ({ ...cell, left: cell.left + distance, right: cell.right + distance }),
};

export const VERTICAL_AXIS: Axis = {
  getCenter: getCenterY,
  getGap: getVerticalGap,
  moveCell: (cell, distance) => ({ ...cell, top: cell.top + distance, bottom: cell.bottom + distance }),
};
