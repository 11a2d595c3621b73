import { HOUR_MS } from '../support/durations';
import { runSoak, type SoakResult } from './run-soak';
import { FAULT_NAMES } from './soak-faults';
import { USER_ACTIONS } from './user-actions';
import { VIOLATION_DESCRIPTIONS } from './violations';

// A whole day, which also prints its figures: SOAK_HOURS=24 SOAK_SEED=2 npx jest tests/soak
const { SOAK_HOURS, SOAK_SEED = '1' } = process.env as Partial<Record<string, string>>;

const MAX_HEAP_GROWTH_BYTES = 5_000_000;

const durationMs = Number(SOAK_HOURS ?? 1) * HOUR_MS;
const seed = Number(SOAK_SEED);
if (!(durationMs >= HOUR_MS) || !Number.isInteger(seed)) {
  throw new RangeError(`SOAK_HOURS ${SOAK_HOURS} must be at least 1, and SOAK_SEED ${SOAK_SEED} must be an integer`);
}
/** Three minutes for each simulated hour, which takes about 15 s. */
const timeoutMs = durationMs / 20;

let result: SoakResult;

beforeAll(async () => {
  result = await runSoak(seed, durationMs);
  if (SOAK_HOURS) {
    process.stdout.write(`${JSON.stringify(result.figures)}\n`);
  }
}, timeoutMs);

it.each(Object.entries(VIOLATION_DESCRIPTIONS).map(([type, description]) => [description, type]))(
  'has no %s',
  (_description, type) => {
    expect(result.violations.filter((violation) => violation.type === type)).toEqual([]);
  },
);

it('has no heap growth over the half without kills', () => {
  const [initialBytes = 0, ...laterBytes] = result.figures.heapSizesBytes;

  expect(Math.max(...laterBytes) - initialBytes).toBeLessThan(MAX_HEAP_GROWTH_BYTES);
});

it('includes every action and fault', () => {
  const expectedNames = [...Object.keys(USER_ACTIONS), ...FAULT_NAMES, 'killApp'];

  expect(Object.keys(result.figures.eventCounts)).toEqual(expect.arrayContaining(expectedNames));
});

it('includes counted plays', () => {
  expect(result.figures.requiredPlayCount).toBeGreaterThan(0);
});
