// The title and subtitle of a history entry's row.
import {indexById} from '../utils/collections';
import {formatDateInSentence, formatRelativeDate} from '../utils/formatDate';
import {joinDetails} from '../utils/formatText';
import {SCOOP} from './careEvents';
import {HEALTH_NOTE, TAG_LABELS} from './catRecords';
import {ENTRY_TYPE_LABELS, isCareEventType} from './history';
import {formatWeight} from './weight';

const summarizeNote = ({weightKg, text}, weightFormat) =>
  joinDetails(weightKg && formatWeight(weightKg, weightFormat), text);

export const describeFollowUp = (date, today) =>
  date && `Follow-up ${formatDateInSentence(date, today)}`;

// For a list that is grouped by day and mixes boxes and cats.
export const describeEntryForDay = (
  {type, record},
  {boxes, cats, weightFormat},
) => {
  if (isCareEventType(type)) {
    return {
      title: indexById(boxes).get(record.boxId).name,
      subtitle: type === SCOOP ? 'Scooped' : ENTRY_TYPE_LABELS[type],
    };
  }
  return {
    title: indexById(cats).get(record.catId).name,
    subtitle:
      type === HEALTH_NOTE
        ? summarizeNote(record, weightFormat)
        : joinDetails(ENTRY_TYPE_LABELS[type], record.reason),
  };
};

// For a list of one cat's notes or visits.
export const describeEntryForCat = ({type, record}, {today, weightFormat}) => {
  const dateText = formatRelativeDate(record.date, today);
  if (type === HEALTH_NOTE) {
    return {
      title: summarizeNote(record, weightFormat),
      subtitle: joinDetails(TAG_LABELS[record.tag], dateText),
    };
  }
  return {
    title: record.reason || ENTRY_TYPE_LABELS[type],
    subtitle: joinDetails(
      dateText,
      describeFollowUp(record.followUpDate, today),
    ),
  };
};
