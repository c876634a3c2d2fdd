import { fold, foldedWords } from '../searchText';

export const isPersian = (text) => /[\u0600-\u06ff]/.test(text);

/**
 * All that finds a city in one script, as one string: "|" opens and closes each whole name, and a
 * space opens each tail that begins at a later word. Bandar-e Kong is "|bandarkong|bandarekong| kong".
 */
export function searchKeyOf(name, aliases) {
  const words = foldedWords(name);
  const withEzafeJoined = fold(name.replace(/[\s-]/g, ''));
  const names = new Set([words.join(''), withEzafeJoined, ...aliases.map(fold)]);
  const tails = words.slice(1).map((_, index) => ` ${words.slice(index + 1).join('')}`);
  return `|${[...names].join('|')}|${tails.join('')}`;
}

/** What a key holds if the query is a name, a prefix, a later word, or any part: best first. */
export const patternsOf = (query) => [`|${query}|`, `|${query}`, ` ${query}`, query];
