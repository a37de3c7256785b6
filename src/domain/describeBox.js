import {formatElapsedTime} from '../utils/formatDate';
import {capitalizeText} from '../utils/formatText';

export const NOT_SCOOPED_TEXT = 'Not scooped yet';

export const describeLastScoop = ({lastScoopAt}, now, {isShort} = {}) => {
  if (lastScoopAt === null) {
    return NOT_SCOOPED_TEXT;
  }
  const text = formatElapsedTime(now - Date.parse(lastScoopAt), {isShort});
  return isShort ? capitalizeText(text) : `Scooped ${text}`;
};
