import {formatDateInSentence, formatRelativeDate} from '../utils/formatDate';
import {joinDetails} from '../utils/formatText';
import {SCOOP} from './careEvents';
import {HEALTH_NOTE, TAG_LABELS} from './catRecords';
import {ENTRY_TYPE_LABELS} from './history';
import {formatWeight} from './weight';

const summarizeNote = ({weightKg, text}, weightFormat) =>
  joinDetails(weightKg && formatWeight(weightKg, weightFormat), text);

export const describeFollowUp = (date, today) =>
  date && `Follow-up ${formatDateInSentence(date, today)}`;

// The subtitle in a list that is grouped by day and titled by box or cat.
export const describeEntryForDay = ({type, record}, weightFormat) => {
  if (type === HEALTH_NOTE) {
    return summarizeNote(record, weightFormat);
  }
  return type === SCOOP
    ? 'Scooped'
    : joinDetails(ENTRY_TYPE_LABELS[type], record.reason);
};

// The title and subtitle in a list of one cat's notes or visits.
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
