// readBaseTime is the system time in the preview and a constant in tests.
export const createFakeClock = (readBaseTime, initialOffsetMs = 0) => {
  let offsetMs = initialOffsetMs;
  return {
    now: () => readBaseTime() + offsetMs,

    getOffset: () => offsetMs,
    advanceBy: durationMs => {
      offsetMs += durationMs;
    },
    setTime: instant => {
      offsetMs = new Date(instant).getTime() - readBaseTime();
    },
  };
};
