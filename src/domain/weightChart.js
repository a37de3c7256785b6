import {scaleLinear} from 'd3-scale';
import dayjs from 'dayjs';
import {DAY_MS, toEpochMs} from '../utils/localDate';
import {convertWeight} from './weight';

// The axis spans at least this fraction of the weight, so that a few grams of
// variation do not fill the chart.
const MIN_SPAN_FRACTION = 0.05;

const createWeightScale = values => {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, max * MIN_SPAN_FRACTION - (max - min)) / 2;
  return scaleLinear([min - padding, max + padding], [1, 0]).nice(3);
};

const getDatePattern = spanDays => {
  if (spanDays > 330) {
    return 'MMM YYYY';
  }
  return spanDays > 90 ? 'MMM' : 'D MMM';
};

const listDateLabels = (firstMs, lastMs) => {
  const spanDays = Math.round((lastMs - firstMs) / DAY_MS);
  const instants =
    spanDays < 14
      ? [...new Set([firstMs, lastMs])]
      : [firstMs, (firstMs + lastMs) / 2, lastMs];
  return instants.map(ms => dayjs(ms).format(getDatePattern(spanDays)));
};

// Takes weights oldest first. x and y run from 0 to 1, from the top left.
// dateLabels are evenly spaced from the first weight to the last.
export const buildWeightChart = (weights, unit) => {
  const instants = weights.map(weight => toEpochMs(weight.date));
  const values = weights.map(weight => convertWeight(weight.weightKg, unit));
  const scaleX = scaleLinear([instants[0], instants.at(-1)], [0, 1]);
  const scaleY = createWeightScale(values);
  return {
    points: values.map((value, index) => ({
      x: scaleX(instants[index]),
      y: scaleY(value),
    })),
    ticks: scaleY.ticks(3).map(value => ({value, y: scaleY(value)})),
    dateLabels: listDateLabels(instants[0], instants.at(-1)),
  };
};
