import { area, curveMonotoneX, line } from 'd3-shape';
import { range } from 'es-toolkit';

import type { AveragePoint } from '../../domain/grades/averageHistory';
import { countDaysBetween } from '../../domain/schoolTime';

/** Keeps the stroke and the end marker inside the drawing. */
export const CHART_INSET = 7;

/** A smaller range of averages is centred, so that a change of 0.01 does not fill the height. */
const MIN_AVERAGE_SPAN = 0.2;

type Position = [x: number, y: number];

interface ChartGeometry {
  linePath: string;
  areaPath: string;
  positions: Position[];
  getY(average: number): number;
}

/** Keeps at most `maxCount` evenly spaced points, always with the first and the last. */
export function samplePoints(points: readonly AveragePoint[], maxCount: number): AveragePoint[] {
  if (points.length <= maxCount) return [...points];
  const step = (points.length - 1) / (maxCount - 1);
  return range(maxCount).flatMap((index) => points[Math.round(index * step)] ?? []);
}

export function getAverageRange(points: readonly AveragePoint[]) {
  const averages = points.map(({ average }) => average);
  return { lowest: Math.min(...averages), highest: Math.max(...averages) };
}

/** `points` are oldest first, with distinct dates. The x axis is proportional to time. */
export function createChartGeometry(
  points: readonly AveragePoint[],
  width: number,
  height: number,
): ChartGeometry {
  const { lowest, highest } = getAverageRange(points);
  const averageSpan = Math.max(highest - lowest, MIN_AVERAGE_SPAN);
  const getY = (average: number) =>
    height / 2 - ((average - (lowest + highest) / 2) / averageSpan) * (height - 2 * CHART_INSET);

  const countDays = (date: string) => countDaysBetween(points[0]?.date ?? date, date);
  const daySpan = Math.max(1, ...points.slice(-1).map(({ date }) => countDays(date)));
  const positions = points.map(({ date, average }): Position => [
    CHART_INSET + (countDays(date) / daySpan) * (width - 2 * CHART_INSET),
    getY(average),
  ]);

  return {
    linePath: line().curve(curveMonotoneX)(positions) ?? '',
    areaPath:
      area()
        .curve(curveMonotoneX)
        .y0(height)
        .y1(([, y]) => y)(positions) ?? '',
    positions,
    getY,
  };
}
