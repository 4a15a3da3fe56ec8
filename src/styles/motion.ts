/** The timing of every animation. Reanimated skips to the end when the system's Reduce Motion is on. */
export const MOTION_TIMING = { duration: 180 };
