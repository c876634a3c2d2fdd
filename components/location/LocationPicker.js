import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useCitySearch } from '../../hooks/useCitySearch';
import { useDevice } from '../../hooks/useDevice';
import { useGpsLocationRequest } from '../../hooks/useGpsLocation';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import {
  formatCityRegion,
  formatCoordinates,
  formatLocationName,
} from '../../locales/locationText';
import { createLocation, getLocationKey } from '../../utils/locations';
import { isBlank } from '../../utils/typedNumbers';
import { Button, EmptyState, SearchField, SectionTitle } from '../common';
import { CoordinatesSheet } from './CoordinatesSheet';
import { LocationRow } from './LocationRow';
import { UseGpsControl } from './UseGpsControl';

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
            item={location}
            name={formatLocationName(locale, location)}
            detail={formatCoordinates(locale, location)}
            onSelect={onSelect}
            testID={`recent-${index}`}
          />
        ))}
      </View>
    </>
  );
}

function CityList({ cities, onSelect }) {
  const { clock } = useDevice();
  const locale = useLocale();
  const selectCity = useCallback(
    (city) => onSelect(createLocation('city', city, clock.getTime())),
    [onSelect, clock],
  );
  return (
    <View>
      {cities.map((city, index) => (
        <LocationRow
          key={index}
          item={city}
          name={locale.getLocalizedField(city, 'name')}
          detail={formatCityRegion(locale, city, cities)}
          onSelect={selectCity}
          testID={`city-${index}`}
        />
      ))}
    </View>
  );
}

/** Offers city search, GPS, typed coordinates and recent locations. Passes one to `onSelect`. */
export function LocationPicker({ onSelect }) {
  const { getText } = useLocale();
  const [query, setQuery] = useState('');
  const [isCoordinatesSheetOpen, setIsCoordinatesSheetOpen] = useState(false);
  const cities = useCitySearch(query);
  const gpsRequest = useGpsLocationRequest(onSelect);
  const hasNoResults = cities?.length === 0;

  const coordinatesButton = (
    <Button
      title={getText('location.coordinates')}
      icon="edit-3"
      onPress={() => setIsCoordinatesSheetOpen(true)}
      testID="open-coordinates"
    />
  );

  return (
    <>
      <SearchField
        label={getText('location.search')}
        value={query}
        onChangeText={setQuery}
        testID="city-search"
      />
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
      {isBlank(query) && <RecentLocations onSelect={onSelect} />}
      {(isBlank(query) || cities === null) && (
        <SectionTitle>{getText(cities ? 'location.suggested' : 'location.loading')}</SectionTitle>
      )}
      {cities && <CityList cities={cities} onSelect={onSelect} />}
      {isCoordinatesSheetOpen && (
        <CoordinatesSheet onLocation={onSelect} onClose={() => setIsCoordinatesSheetOpen(false)} />
      )}
    </>
  );
}
