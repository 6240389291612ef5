declare function setTimeZone(timeZone: string): void;

/** UTC, a zone west of it and a zone east of it; the last two observe daylight saving time. */
const TIME_ZONES = ['UTC', 'America/New_York', 'Australia/Sydney'];

/** Runs the suite once per time zone. Construct local dates inside the tests, not beside them. */
export function describeInTimeZones(title: string, defineSuite: () => void) {
  describe.each(TIME_ZONES)(`${title} in %s`, (timeZone) => {
    beforeAll(() => setTimeZone(timeZone));
    afterAll(() => setTimeZone('UTC'));
    defineSuite();
  });
}
