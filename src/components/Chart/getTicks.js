const INTERVAL_COUNT = 3;
const ROUND_FACTORS = [1, 2, 2.5, 5, 10];

/** Round, evenly spaced values that enclose `values` and 0, lowest first. */
export function getTicks(values) {
  const minValue = Math.min(0, ...values);
  const maxValue = Math.max(0, ...values);
  if (minValue === maxValue) {
    return [0];
  }
  const minStep = (maxValue - minValue) / INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.ceil(
    magnitude * ROUND_FACTORS.find(factor => factor * magnitude >= minStep),
  );
  const firstIndex = Math.floor(minValue / step);
  const tickCount = Math.ceil(maxValue / step) - firstIndex + 1;
  return Array.from(
    {length: tickCount},
    (_, index) => (firstIndex + index) * step,
  );
}
