import { Keyboard } from 'react-native';
import { Screen } from '../components/common';
import { LocationPicker } from '../components/location/LocationPicker';
import { useLocale } from '../hooks/useLocale';
import { useLocationActions } from '../hooks/useLocation';

/** Route params: `isForComparison`, to return the choice to Times instead of storing it. */
export function LocationScreen({ navigation, route }) {
  const { getText } = useLocale();
  const { selectLocation, saveRecentLocation } = useLocationActions();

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

  return (
    <Screen title={getText('location.title')} testID="location-screen">
      <LocationPicker onSelect={handleSelect} />
    </Screen>
  );
}
