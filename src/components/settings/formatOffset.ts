/** `+10`, `0` or `−10`, with a typographic minus. */
export function formatOffset(offsetSec: number): string {
  if (offsetSec === 0) return '0';
  return `${offsetSec > 0 ? '+' : '−'}${Math.abs(offsetSec)}`;
}
