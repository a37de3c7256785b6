import Papa from 'papaparse';
import {groupByKey, indexById} from '../utils/collections';
import {toLocalTime} from '../utils/localDate';
import {mapBatches} from './backup/progress';
import {createCatEventPredicate} from './boxCats';
import {HEALTH_NOTE, TAG_LABELS} from './catRecords';
import {
  ENTRY_TYPE_LABELS,
  NO_FILTER,
  isCareEventType,
  listHistoryDays,
} from './history';
import {formatWeightValue} from './weight';

export const CSV_MIME_TYPE = 'text/csv';

// Without it, Excel reads UTF-8 as the system's legacy code page.
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
const ROWS_PER_BATCH = 2000;

const COLUMN_TITLES = {
  date: 'Date',
  time: 'Time',
  type: 'Type',
  box: 'Box',
  cat: 'Cat',
  tag: 'Tag',
  weight: 'Weight',
  unit: 'Unit',
  clinic: 'Clinic',
  reason: 'Reason',
  followUpDate: 'Follow-up',
  notes: 'Notes',
};

// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

// A spreadsheet rewrites '007', '4.50', '1/2' and '3-4' as a number or a date.
const REWRITTEN_TEXT_PATTERN = /^(0\d+|\d{12,}|\d+([.,:/-]\d+)+)$/;

// Pasted text can end in half an emoji, which UTF-8 cannot encode.
const replaceLoneSurrogates = text =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, match =>
    match.length === 2 ? match : '\ufffd',
  );

const escapeText = text =>
  REWRITTEN_TEXT_PATTERN.test(text) ? `'${text}` : replaceLoneSurrogates(text);

export const createCsvFileName = date => `sandglow-history-${date}.csv`;

// Returns a function that lists the cats linked to an event's box at its time.
const createCatNameLister = ({boxCats, cats}) => {
  const matchersByBoxId = new Map();
  groupByKey(boxCats, link => link.boxId).forEach((links, boxId) => {
    const matchers = cats
      .filter(cat => links.some(link => link.catId === cat.id))
      .map(({id, name}) => ({
        name,
        isCatEvent: createCatEventPredicate(links, id),
      }));
    matchersByBoxId.set(boxId, matchers);
  });
  return event =>
    (matchersByBoxId.get(event.boxId) ?? [])
      .filter(({isCatEvent}) => isCatEvent(event))
      .map(({name}) => name);
};

const createEventCellBuilder = household => {
  const boxesById = indexById(household.boxes);
  const listCatNames = createCatNameLister(household);
  return event => ({
    date: event.localDate,
    time: toLocalTime(event.at),
    box: escapeText(boxesById.get(event.boxId).name),
    cat: escapeText(listCatNames(event).join(', ')),
  });
};

const buildNoteCells = ({tag, text, weightKg}, weightFormat) => ({
  tag: TAG_LABELS[tag],
  notes: escapeText(text),
  ...(weightKg !== null && {
    weight: formatWeightValue(weightKg, weightFormat),
    unit: weightFormat.unit,
  }),
});

const buildVisitCells = ({clinic, reason, followUpDate, notes}) => ({
  clinic: escapeText(clinic),
  reason: escapeText(reason),
  followUpDate,
  notes: escapeText(notes),
});

const createRowBuilder = (household, weightFormat) => {
  const buildEventCells = createEventCellBuilder(household);
  const buildCatRecordCells = (type, record) => ({
    date: record.date,
    cat: escapeText(indexById(household.cats).get(record.catId).name),
    ...(type === HEALTH_NOTE
      ? buildNoteCells(record, weightFormat)
      : buildVisitCells(record)),
  });
  return ({type, record}) => ({
    type: ENTRY_TYPE_LABELS[type],
    ...(isCareEventType(type)
      ? buildEventCells(record)
      : buildCatRecordCells(type, record)),
  });
};

// Resolves to the text of the file as a list of chunks, newest day first.
export const buildHistoryCsv = async (
  household,
  {weightFormat, onProgress},
) => {
  // Where the decimal separator is a comma, Excel splits cells at semicolons.
  const hasDecimalComma = weightFormat.decimalSeparator === ',';
  const buildRow = createRowBuilder(household, {
    unit: weightFormat.unit,
    decimalSeparator: hasDecimalComma ? ',' : '.',
  });
  const serializeRows = rows =>
    Papa.unparse(rows, {
      columns: Object.keys(COLUMN_TITLES),
      header: false,
      delimiter: hasDecimalComma ? ';' : ',',
      newline: NEWLINE,
      quotes: true,
      escapeFormulae: FORMULA_PATTERN,
    }) + NEWLINE;

  const {days} = listHistoryDays(household, NO_FILTER, Infinity);
  const chunks = await mapBatches(
    days.flatMap(day => day.entries),
    entries => serializeRows(entries.map(buildRow)),
    {batchSize: ROWS_PER_BATCH, onProgress},
  );
  return [BYTE_ORDER_MARK + serializeRows([COLUMN_TITLES]), ...chunks];
};
