const DEFAULT_TIME_ZONE = 'Europe/London';

setTimeZone(DEFAULT_TIME_ZONE);
afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));
