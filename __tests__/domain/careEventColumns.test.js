import {
  decodeCareEvents,
  encodeCareEvents,
  validateColumns,
} from '../../src/domain/careEventColumns';
import {createEvent} from '../support/factories';

const events = [
  createEvent('2027-01-08T08:00', {batchId: 'batch'}),
  createEvent('2027-01-08T08:00', {batchId: 'batch', boxId: 'laundry'}),
  createEvent('2027-01-09T09:00', {type: 'full_change'}),
];

test('decodeCareEvents returns the events that were encoded', () => {
  expect(decodeCareEvents(encodeCareEvents(events))).toEqual(events);
});

test.each([
  ['ids', columns => columns.ids],
  ['boxIds', columns => columns.boxIds.indexes],
  ['sizes', columns => columns.groups.sizes],
  ['instants', columns => columns.groups.instants],
])('validateColumns rejects a shortened %s column', (_, getColumn) => {
  const columns = encodeCareEvents(events);

  getColumn(columns).pop();

  expect(() => validateColumns(columns)).toThrow('differ in length');
});
