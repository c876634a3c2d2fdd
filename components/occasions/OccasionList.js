import { useCallback, useState } from 'react';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useOccasionState } from '../../hooks/useOccasions';
import { useOccasionSearch } from '../../hooks/useOccasionSearch';
import { EmptyState, ScreenList, SearchField } from '../common';
import { OccasionListItem } from './OccasionListItem';
import { UnreadableOccasionsNotice } from './UnreadableOccasionsNotice';

/** A searchable list of all occasions, by next occurrence from `startDay`. */
export function OccasionList({ startDay, testID }) {
  const { getText } = useLocale();
  const { status, occasions } = useOccasionState();
  const today = useToday();
  const [query, setQuery] = useState('');
  const items = useOccasionSearch(query, startDay);
  const hasOccasions = occasions.length > 0;
  const renderItem = useCallback(
    ({ item }) => <OccasionListItem {...item} today={today} />,
    [today],
  );

  return (
    <ScreenList data={items} renderItem={renderItem} initialNumToRender={8} testID={testID}>
      <UnreadableOccasionsNotice />
      {hasOccasions && (
        <SearchField
          label={getText('occasions.search')}
          value={query}
          onChangeText={setQuery}
          testID="occasion-search"
        />
      )}
      {hasOccasions && items.length === 0 && (
        <EmptyState
          icon="search"
          title={getText('occasions.noResults')}
          hint={getText('occasions.noResultsHint')}
        />
      )}
      {!hasOccasions && status === 'loaded' && (
        <EmptyState
          icon="gift"
          title={getText('occasions.empty')}
          hint={getText('occasions.emptyHint')}
        />
      )}
    </ScreenList>
  );
}
