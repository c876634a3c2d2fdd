import { useMemo, useState } from 'react';
import { Button, EmptyState, Screen, SearchField } from '../components/common';
import { OccasionListItem } from '../components/occasions/OccasionListItem';
import { UnreadableOccasionsNotice } from '../components/occasions/UnreadableOccasionsNotice';
import { useToday } from '../hooks/useClock';
import { useLocale } from '../hooks/useLocale';
import { useOccasionState } from '../hooks/useOccasions';
import { useSettings } from '../hooks/useSettings';
import { createTitleMatcher, findNextOccurrence } from '../utils/occasions';

/** Route params: `startDay` (default today), the day from which next occurrences are counted. */
export function OccasionsScreen({ navigation, route }) {
  const { getText, primaryCalendar } = useLocale();
  const { lunarVariant, corrections } = useSettings();
  const { status, occasions } = useOccasionState();
  const today = useToday();
  const startDay = route.params?.startDay ?? today;
  const [query, setQuery] = useState('');

  const sortedItems = useMemo(
    () =>
      occasions
        .map((occasion) => ({
          occasion,
          day: findNextOccurrence(occasion, startDay, lunarVariant, corrections),
        }))
        .sort((a, b) => a.day - b.day),
    [occasions, startDay, lunarVariant, corrections],
  );
  const matchesQuery = createTitleMatcher(query);
  const items = sortedItems.filter(({ occasion }) => matchesQuery(occasion));
  const hasOccasions = occasions.length > 0;

  return (
    <Screen
      title={getText('occasions.title')}
      listProps={{
        data: items,
        renderItem: ({ item }) => <OccasionListItem {...item} today={today} />,
      }}
      footer={
        <Button
          title={getText('occasions.add')}
          icon="plus"
          variant="solid"
          onPress={() =>
            navigation.navigate('OccasionEditor', { day: today, basis: primaryCalendar })
          }
          testID="add-occasion"
        />
      }
      testID="occasions-screen"
    >
      <UnreadableOccasionsNotice />
      {hasOccasions && (
        <SearchField
          label={getText('occasions.search')}
          onSearch={setQuery}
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
    </Screen>
  );
}
