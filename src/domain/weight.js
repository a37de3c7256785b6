import dayjs from 'dayjs';
import {formatDate, formatMonth} from '../utils/formatDate';
import {countMonthsBetween, toMonth} from '../utils/localDate';
import {parseQuantity} from '../utils/parseQuantity';

const KILOGRAMS_PER_UNIT = {kg: 1, lb: 0.45359237};
export const WEIGHT_UNITS = Object.keys(KILOGRAMS_PER_UNIT);

const UNIT_PATTERNS = {kg: /^(kg|kilo|kilogram)s?$/, lb: /^(lb|pound)s?$/};

// Returns kilograms, or NaN unless text is one number. A unit typed after the
// number takes precedence over defaultUnit.
export const parseWeight = (text, defaultUnit) => {
  const {value, unit} = parseQuantity(text);
  const weightUnit = WEIGHT_UNITS.find(candidate =>
    UNIT_PATTERNS[candidate].test(unit || defaultUnit),
  );
  return weightUnit ? value * KILOGRAMS_PER_UNIT[weightUnit] : NaN;
};

export const convertWeight = (weightKg, unit) =>
  weightKg / KILOGRAMS_PER_UNIT[unit];

// A value typed with three decimals reads back as typed. A converted value is
// rounded to two.
const roundWeight = value => {
  const preciseValue = Number(value.toFixed(3));
  const isExact = Math.abs(value - preciseValue) < 1e-9;
  return isExact ? preciseValue : Number(value.toFixed(2));
};

export const formatDecimal = (value, decimalSeparator) =>
  String(roundWeight(value)).replace('.', decimalSeparator);

// weightFormat is {unit, decimalSeparator}.
export const formatWeightValue = (weightKg, {unit, decimalSeparator}) =>
  formatDecimal(convertWeight(weightKg, unit), decimalSeparator);

export const formatWeight = (weightKg, weightFormat) =>
  `${formatWeightValue(weightKg, weightFormat)} ${weightFormat.unit}`;

// Takes a cat's notes newest first and returns its weights oldest first.
export const listWeights = catNotes =>
  catNotes.filter(note => note.weightKg !== null).reverse();

const formatStartDate = (date, today) => {
  const monthCount = countMonthsBetween(date, today);
  if (monthCount < 2) {
    return formatDate(date, today);
  }
  return monthCount < 11
    ? dayjs(date).format('MMMM')
    : formatMonth(toMonth(date));
};

export const describeWeightChange = (weights, weightFormat, today) => {
  const [firstWeight] = weights;
  if (weights.length === 1) {
    return `First weighed ${formatDate(firstWeight.date, today)}`;
  }
  const changeKg = weights.at(-1).weightKg - firstWeight.weightKg;
  const since = `since ${formatStartDate(firstWeight.date, today)}`;
  if (roundWeight(convertWeight(changeKg, weightFormat.unit)) === 0) {
    return `No change ${since}`;
  }
  const amount = formatWeight(Math.abs(changeKg), weightFormat);
  return `${amount} ${changeKg > 0 ? 'heavier' : 'lighter'} ${since}`;
};
