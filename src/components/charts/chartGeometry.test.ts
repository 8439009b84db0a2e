import fc from 'fast-check';

import { addDaysToDate } from '../../domain/schoolTime';
import { CHART_INSET, createChartGeometry, samplePoints } from './chartGeometry';

const createPoints = (averages) =>
  averages.map((average, index) => ({ date: addDaysToDate('2026-09-01', index), average }));

const pointsArbitrary = fc
  .array(fc.double({ min: 1, max: 6, noNaN: true }), { minLength: 2, maxLength: 60 })
  .map(createPoints);

describe('createChartGeometry', () => {
  it('keeps every point inside the drawing', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) =>
        createChartGeometry(points, 200, 50).positions.every(
          ([x, y]) => x > 0 && x < 200 && y > 0 && y < 50,
        ),
      ),
    );
  });

  it('draws a constant average at half the height', () => {
    expect(createChartGeometry(createPoints([4, 4]), 200, 50).positions).toEqual([
      [CHART_INSET, 25],
      [200 - CHART_INSET, 25],
    ]);
  });

  it('draws a higher average higher', () => {
    const { getY } = createChartGeometry(createPoints([3, 5]), 200, 50);
    expect(getY(5)).toBeLessThan(getY(3));
  });
});

describe('samplePoints', () => {
  it('keeps the first and the last point within maxCount', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => {
        const sample = samplePoints(points, 10);
        expect(sample).toHaveLength(Math.min(10, points.length));
        expect([sample[0], sample.at(-1)]).toEqual([points[0], points.at(-1)]);
      }),
    );
  });
});
