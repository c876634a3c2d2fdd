import { renderHook } from '@testing-library/react-native';
import { useSearchResults } from '../../hooks/useSearchResults';

const findLetters = (query, limit) => [...query].slice(0, limit);

/** Returns the results of each render that follows a change of the query from "abcdefg". */
function listRenderedResults(nextQuery) {
  const renderedResults = [];
  const { rerender } = renderHook(
    (query) => renderedResults.push(useSearchResults(findLetters, query).join('')),
    { initialProps: 'abcdefg' },
  );
  rerender(nextQuery);
  return renderedResults.slice(1);
}

test('the first five results change at once, and the rest in the next render', () => {
  expect(listRenderedResults('ABCDEFGH')).toEqual(['ABCDEfg', 'ABCDEFGH']);
});

test('fewer than five results are never followed by those of the previous query', () => {
  expect(listRenderedResults('AB')).toEqual(['AB', 'AB']);
});
