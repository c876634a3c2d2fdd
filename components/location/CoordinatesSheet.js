import { useState } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { useLocale } from '../../hooks/useLocale';
import { parseCoordinate, resolveLocation } from '../../utils/locations';
import { Button, RadioGroup, Sheet, TextField } from '../common';

const HEMISPHERE_SIGNS = { north: 1, south: -1, east: 1, west: -1 };

/** The hemisphere is a separate control because the iOS decimal keypad has no minus key. */
function CoordinateField({ name, hemispheres, value, error, onChange }) {
  const { getText } = useLocale();
  return (
    <>
      <TextField
        label={getText(`location.${name}`)}
        isNumeric
        inputMode="decimal"
        value={value.text}
        error={error}
        onChangeText={(text) => onChange({ ...value, text })}
        testID={name}
      />
      <RadioGroup
        label={getText('location.hemisphere')}
        options={hemispheres}
        value={value.hemisphere}
        formatOption={(hemisphere) => getText(`location.hemispheres.${hemisphere}`)}
        onChange={(hemisphere) => onChange({ ...value, hemisphere })}
        testID="hemisphere"
      />
    </>
  );
}

export function CoordinatesSheet({ onLocation, onClose }) {
  const { clock } = useDevice();
  const { getText } = useLocale();
  const [latitude, setLatitude] = useState({ text: '', hemisphere: 'north' });
  const [longitude, setLongitude] = useState({ text: '', hemisphere: 'east' });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedLatitude = parseCoordinate(latitude.text, HEMISPHERE_SIGNS[latitude.hemisphere], 90);
  const parsedLongitude = parseCoordinate(
    longitude.text,
    HEMISPHERE_SIGNS[longitude.hemisphere],
    180,
  );

  async function submitCoordinates() {
    setWasSubmitted(true);
    if (parsedLatitude.error || parsedLongitude.error) return;
    onClose();
    const position = { lat: parsedLatitude.degrees, lon: parsedLongitude.degrees };
    onLocation(
      await resolveLocation('coordinates', position, clock.getTimeZone(), clock.getTime()),
    );
  }

  return (
    <Sheet title={getText('location.coordinates')} onClose={onClose}>
      <CoordinateField
        name="latitude"
        hemispheres={['north', 'south']}
        value={latitude}
        error={wasSubmitted ? parsedLatitude.error : undefined}
        onChange={setLatitude}
      />
      <CoordinateField
        name="longitude"
        hemispheres={['east', 'west']}
        value={longitude}
        error={wasSubmitted ? parsedLongitude.error : undefined}
        onChange={setLongitude}
      />
      <Button
        title={getText('location.useCoordinates')}
        icon="check"
        variant="solid"
        onPress={submitCoordinates}
        testID="coordinates-submit"
      />
    </Sheet>
  );
}
