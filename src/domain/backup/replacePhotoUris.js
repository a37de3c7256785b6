// replacements maps each current photoUri to its new value. A record whose
// photoUri is not in it is left without a photo.
export const replacePhotoUris = (household, replacements) => {
  const updateRecord = record => ({
    ...record,
    photoUri: replacements.get(record.photoUri) ?? null,
  });
  return {
    ...household,
    boxes: household.boxes.map(updateRecord),
    cats: household.cats.map(updateRecord),
  };
};
