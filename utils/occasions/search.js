import { fold, foldedWords } from '../searchText';

const searchKeyCache = new WeakMap();

function getSearchKey(occasion) {
  if (!searchKeyCache.has(occasion)) {
    searchKeyCache.set(occasion, fold(occasion.title));
  }
  return searchKeyCache.get(occasion);
}

/** Returns the first `limit` of `items` whose `occasion.title` contains every word of `query`. */
export function searchByTitle(items, query, limit) {
  const words = foldedWords(query);
  const matches = [];
  for (const item of items) {
    if (matches.length === limit) break;
    if (words.every((word) => getSearchKey(item.occasion).includes(word))) matches.push(item);
  }
  return matches;
}
