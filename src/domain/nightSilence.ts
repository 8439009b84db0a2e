import type { TimeString } from './model';

/** `startTime` is inclusive and `endTime` exclusive, so equal times are an empty window. */
export function isWithinNightSilence(
  time: TimeString,
  startTime: TimeString,
  endTime: TimeString,
): boolean {
  const crossesMidnight = startTime > endTime;
  return crossesMidnight
    ? time >= startTime || time < endTime
    : time >= startTime && time < endTime;
}
