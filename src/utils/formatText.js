export const formatNumber = number => number.toLocaleString('en-GB');

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

export const capitalizeText = text =>
  text.charAt(0).toUpperCase() + text.slice(1);

export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten';

export const spellNumber = number =>
  NUMBER_WORDS.split(' ')[number] ?? String(number);

export const joinSpokenParts = (...parts) => parts.filter(Boolean).join(', ');
