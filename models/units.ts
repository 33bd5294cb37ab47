export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface Unit {
  symbol: string;
  /** Decimals worth showing. */
  decimals: number;
  fromMetric(value: number): number;
  toMetric(value: number): number;
}

const unit = (symbol: string, decimals: number, size = 1, zero = 0): Unit => ({
  symbol,
  decimals,
  fromMetric: value => value / size + zero,
  toMetric: value => (value - zero) * size,
});

const METRES_PER_FOOT = 0.3048;
const BAR_PER_PSI = 0.0689475729;
const KILOGRAMS_PER_POUND = 0.45359237;
const LITRES_PER_CUBIC_FOOT = 28.316846592;

const metric = {
  depth: unit('m', 1),
  temperature: unit('°C', 1),
  pressure: unit('bar', 0),
  weight: unit('kg', 1),
  gasRate: unit('L/min', 1),
  distance: unit('km', 1, 1000),
};
export type Quantity = keyof typeof metric;

/** Stored values are metric (distances in metres); these show and read them. */
export const UNITS: Record<UnitSystem, Record<Quantity, Unit>> = {
  metric,
  imperial: {
    depth: unit('ft', 1, METRES_PER_FOOT),
    temperature: unit('°F', 1, 5 / 9, 32),
    pressure: unit('psi', 0, BAR_PER_PSI),
    weight: unit('lb', 1, KILOGRAMS_PER_POUND),
    gasRate: unit('ft³/min', 2, LITRES_PER_CUBIC_FOOT),
    distance: unit('mi', 1, 5280 * METRES_PER_FOOT),
  },
};

/** Adding 0 turns a rounded -0 into 0. */
export const roundTo = (value: number, decimals: number) =>
  Number(value.toFixed(decimals)) + 0;

export const unitSystemFor = (locale: string): UnitSystem =>
  /-US\b/.test(locale) ? 'imperial' : 'metric';
