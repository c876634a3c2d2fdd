import { fold, foldedWords } from '../searchText';

const searchKeyCache = new WeakMap();

function getSearchKey(occasion) {
  if (!searchKeyCache.has(occasion)) {
    searchKeyCache.set(occasion, fold(occasion.title));
  }
  return searchKeyCache.get(occasion);
}

/** Returns a predicate that is true if an occasion's title contains every word of `query`. */
export function createTitleMatcher(query) {
  const words = foldedWords(query);
  return (occasion) => words.every((word) => getSearchKey(occasion).includes(word));
}
