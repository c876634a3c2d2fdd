import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button, EmptyState, Screen, SearchField, SectionTitle } from '../components/common';
import { CoordinatesSheet } from '../components/location/CoordinatesSheet';
import { LocationRow } from '../components/location/LocationRow';
import { UseGpsControl } from '../components/location/UseGpsControl';
import { useCitySearch } from '../hooks/useCitySearch';
import { useDevice } from '../hooks/useDevice';
import { useGpsLocationRequest } from '../hooks/useGpsLocation';
import { useLocale } from '../hooks/useLocale';
import { useLocationActions } from '../hooks/useLocation';
import { useSettings } from '../hooks/useSettings';
import { formatCityRegion, formatCoordinates, formatLocationName } from '../locales/locationText';
import { createLocation, getLocationKey } from '../utils/locations';
import { isBlank } from '../utils/typedNumbers';

function RecentLocations({ onSelect }) {
  const locale = useLocale();
  const { recentLocations } = useSettings();
  if (recentLocations.length === 0) return null;
  return (
    <>
      <SectionTitle>{locale.getText('location.recent')}</SectionTitle>
      <View>
        {recentLocations.map((location, index) => (
          <LocationRow
            key={getLocationKey(location)}
            name={formatLocationName(locale, location)}
            detail={formatCoordinates(locale, location)}
            onPress={() => onSelect(location)}
            testID={`recent-${index}`}
          />
        ))}
      </View>
    </>
  );
}

/** Route params: `isForComparison`, to return the choice to Times instead of storing it. */
export function LocationScreen({ navigation, route }) {
  const { clock } = useDevice();
  const locale = useLocale();
  const { getText } = locale;
  const { selectLocation, saveRecentLocation } = useLocationActions();
  const [query, setQuery] = useState('');
  const [isCoordinatesSheetOpen, setIsCoordinatesSheetOpen] = useState(false);
  const cities = useCitySearch(query);

  function handleSelect(location) {
    // A second tap during the closing transition would otherwise pop another screen.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    if (route.params?.isForComparison) {
      saveRecentLocation(location);
      navigation.popTo('Times', { comparisonLocation: location }, { merge: true });
    } else {
      selectLocation(location);
      navigation.goBack();
    }
  }

  const gpsRequest = useGpsLocationRequest(handleSelect);

  const renderCity = ({ item, index }) => (
    <LocationRow
      name={locale.getLocalizedField(item, 'name')}
      detail={formatCityRegion(locale, item, cities)}
      onPress={() => handleSelect(createLocation('city', item, clock.getTime()))}
      testID={`city-${index}`}
    />
  );

  const coordinatesButton = (
    <Button
      title={getText('location.coordinates')}
      icon="edit-3"
      onPress={() => setIsCoordinatesSheetOpen(true)}
      testID="open-coordinates"
    />
  );
  const hasNoResults = cities?.length === 0;

  return (
    <Screen
      title={getText('location.title')}
      listProps={{ data: cities, renderItem: renderCity }}
      testID="location-screen"
    >
      <SearchField label={getText('location.search')} onSearch={setQuery} testID="city-search" />
      {hasNoResults && (
        <EmptyState
          icon="search"
          title={getText('location.noResults')}
          hint={getText('location.noResultsHint')}
        />
      )}
      {(isBlank(query) || hasNoResults) && (
        <UseGpsControl request={gpsRequest} secondaryButton={coordinatesButton} />
      )}
      {isBlank(query) && <RecentLocations onSelect={handleSelect} />}
      {(isBlank(query) || cities === null) && (
        <SectionTitle>{getText(cities ? 'location.suggested' : 'location.loading')}</SectionTitle>
      )}
      {isCoordinatesSheetOpen && (
        <CoordinatesSheet
          onLocation={handleSelect}
          onClose={() => setIsCoordinatesSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
