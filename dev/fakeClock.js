// readBaseTime is the system time in the preview and a constant in tests.
export const createFakeClock = (
  readBaseTime,
  {initialOffsetMs = 0, onChange} = {},
) => {
  let offsetMs = initialOffsetMs;

  const setOffset = nextOffsetMs => {
    offsetMs = nextOffsetMs;
    onChange?.(offsetMs);
  };

  return {
    now: () => readBaseTime() + offsetMs,

    advanceBy: durationMs => setOffset(offsetMs + durationMs),
    setTime: instant => setOffset(new Date(instant).getTime() - readBaseTime()),
  };
};
