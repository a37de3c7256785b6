// A link is {boxId, catId, linkedAt, unlinkedAt}. Its bounds are instants, so a
// cat linked in the evening does not inherit that morning's scoop. Closed links
// are kept because they define a cat's past history.
const isOpenLink = link => link.unlinkedAt === null;

const isSamePair = (left, right) =>
  left.boxId === right.boxId && left.catId === right.catId;

export const listLinkedCatIds = (boxCats, boxId) =>
  boxCats
    .filter(link => isOpenLink(link) && link.boxId === boxId)
    .map(link => link.catId);

export const listLinkedBoxIds = (boxCats, catId) =>
  boxCats
    .filter(link => isOpenLink(link) && link.catId === catId)
    .map(link => link.boxId);

export const listLinkedCats = ({boxCats, cats}, boxId) => {
  const catIds = listLinkedCatIds(boxCats, boxId);
  return cats.filter(cat => catIds.includes(cat.id));
};

export const listLinkedActiveBoxes = ({boxCats, boxes}, catId) => {
  const boxIds = listLinkedBoxIds(boxCats, catId);
  return boxes.filter(box => !box.archived && boxIds.includes(box.id));
};

const replaceOpenLinks = (boxCats, {isInScope, pairs, at}) => {
  const openLinks = boxCats.filter(link => isOpenLink(link) && isInScope(link));
  const removedLinks = openLinks.filter(
    link => !pairs.some(pair => isSamePair(pair, link)),
  );
  const addedPairs = pairs.filter(
    pair => !openLinks.some(link => isSamePair(pair, link)),
  );
  return [
    ...boxCats.map(link =>
      removedLinks.includes(link) ? {...link, unlinkedAt: at} : link,
    ),
    ...addedPairs.map(pair => ({...pair, linkedAt: at, unlinkedAt: null})),
  ];
};

export const setLinkedCats = (boxCats, {boxId, catIds, at}) =>
  replaceOpenLinks(boxCats, {
    isInScope: link => link.boxId === boxId,
    pairs: catIds.map(catId => ({boxId, catId})),
    at,
  });

export const setLinkedBoxes = (boxCats, {catId, boxIds, at}) =>
  replaceOpenLinks(boxCats, {
    isInScope: link => link.catId === catId,
    pairs: boxIds.map(boxId => ({boxId, catId})),
    at,
  });

export const createCatEventPredicate = (boxCats, catId) => {
  const links = boxCats.filter(link => link.catId === catId);
  return event =>
    links.some(
      link =>
        link.boxId === event.boxId &&
        link.linkedAt <= event.at &&
        (isOpenLink(link) || event.at <= link.unlinkedAt),
    );
};
