import { Button, Screen } from '../components/common';
import { OccasionList } from '../components/occasions/OccasionList';
import { useToday } from '../hooks/useClock';
import { useLocale } from '../hooks/useLocale';

/** Route params: `startDay` (default today), the day from which next occurrences are counted. */
export function OccasionsScreen({ navigation, route }) {
  const { getText, primaryCalendar } = useLocale();
  const today = useToday();
  return (
    <Screen
      title={getText('occasions.title')}
      hasList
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
      <OccasionList startDay={route.params?.startDay ?? today} testID="occasions-screen-content" />
    </Screen>
  );
}
