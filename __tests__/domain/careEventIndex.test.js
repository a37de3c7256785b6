import {encodeCareEvents} from '../../src/domain/careEventColumns';
import {countEvents} from '../../src/domain/careEventIndex';
import {createEvent, createJanuaryScoops} from '../support/factories';

test('countEvents adds up encoded and decoded months', () => {
  const januaryChunks = [createJanuaryScoops([1, 2]), createJanuaryScoops([3])];
  const careEventsByMonth = {
    '2027-01': {encodedChunks: januaryChunks.map(encodeCareEvents)},
    '2027-02': [createEvent('2027-02-01T08:00')],
  };

  expect(countEvents(careEventsByMonth)).toBe(4);
});
