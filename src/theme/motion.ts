/** Reanimated skips the animation when the system reduces motion. */
export const SPRING = { duration: 220, dampingRatio: 0.8 } as const;
