const QUANTITY_PATTERN = /^(\d+\.?\d*|\.\d+)\s*([a-z]*)$/;

// Arabic and Persian keypads type their own digits. Both blocks start at a
// multiple of 16.
const toAsciiNumber = text =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => digit.charCodeAt(0) % 16)
    .replace(/[,\u066b]/g, '.');

// Parses one unsigned number with a decimal point or comma and an optional unit:
// ' 4,5 KG' gives {value: 4.5, unit: 'kg'}. value is NaN for any other text.
export const parseQuantity = text => {
  const match = QUANTITY_PATTERN.exec(toAsciiNumber(text).trim().toLowerCase());
  return match
    ? {value: Number(match[1]), unit: match[2]}
    : {value: NaN, unit: ''};
};
