import {findById, removeById, upsertById} from '../utils/collections';
import {formatAge} from '../utils/formatDate';
import {joinDetails} from '../utils/formatText';
import {toIsoString} from '../utils/localDate';
import {listLinkedActiveBoxes, setLinkedBoxes} from './boxCats';
import {listActiveBoxes} from './boxes';

export const DEFAULT_CAT_FIELDS = {
  name: '',
  photoUri: null,
  birthDate: null,
  notes: '',
};

export const listDefaultBoxIds = boxes => {
  const activeBoxes = listActiveBoxes(boxes);
  return activeBoxes.length === 1 ? [activeBoxes[0].id] : [];
};

export const describeCat = (household, cat, today) =>
  joinDetails(
    cat.birthDate && formatAge(cat.birthDate, today),
    listLinkedActiveBoxes(household, cat.id)
      .map(box => box.name)
      .join(', '),
  );

export const upsertCat = (household, {id, fields, boxIds, now}) => {
  const at = toIsoString(now);
  const cat = findById(household.cats, id) ?? {
    id,
    ...DEFAULT_CAT_FIELDS,
    createdAt: at,
  };
  return {
    ...household,
    cats: upsertById(household.cats, {...cat, ...fields, updatedAt: at}),
    boxCats: setLinkedBoxes(household.boxCats, {catId: id, boxIds, at}),
  };
};

export const deleteCat = (household, id) => {
  const isForOtherCat = record => record.catId !== id;
  return {
    ...household,
    cats: removeById(household.cats, id),
    boxCats: household.boxCats.filter(isForOtherCat),
    healthNotes: household.healthNotes.filter(isForOtherCat),
    vetVisits: household.vetVisits.filter(isForOtherCat),
  };
};
