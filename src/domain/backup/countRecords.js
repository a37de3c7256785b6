import {countEvents} from '../careEventIndex';
import {listPhotoUris} from '../photos';

export const countRecords = household => ({
  boxCount: household.boxes.length,
  catCount: household.cats.length,
  eventCount: countEvents(household.careEventsByMonth),
  noteCount: household.healthNotes.length,
  visitCount: household.vetVisits.length,
  photoCount: listPhotoUris(household).length,
});
