import fc from 'fast-check';

/** Checks a property on the same few hundred cases in every run. */
export const always = (...parts) =>
  fc.assert(fc.property(...parts), {seed: 1448, numRuns: 300});

const degrees = (min, max) =>
  fc.integer({min: min * 1e5, max: max * 1e5}).map(value => value / 1e5);

export const inMalaysia = fc.record({
  lat: degrees(1, 7),
  lon: degrees(100, 119),
});

/** Offsets of up to about 13 km. */
export const nearby = fc.record({
  lat: degrees(-0.12, 0.12),
  lon: degrees(-0.12, 0.12),
});

export const during2027 = fc.integer({
  min: Date.parse('2027-01-01'),
  max: Date.parse('2027-12-20'),
});
