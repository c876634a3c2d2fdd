import { IconButton, Screen } from '../components/common';
import { Compass } from '../components/compass/Compass';
import { useLocale } from '../hooks/useLocale';

export function CompassScreen({ navigation }) {
  const { getText } = useLocale();
  return (
    <Screen
      title={getText('compass.title')}
      endAction={
        <IconButton
          icon="crosshair"
          label={getText('gps.title')}
          onPress={() => navigation.navigate('GpsInfo')}
          testID="open-gps-info"
        />
      }
      testID="compass-screen"
    >
      <Compass />
    </Screen>
  );
}
