import { useState } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { useLocale } from '../../hooks/useLocale';
import { Button, Columns, Notice } from '../common';
import { OccasionPhoto } from './OccasionPhoto';

export function PhotoField({ draft, onChange }) {
  const { photos } = useDevice();
  const { getText } = useLocale();
  const [hasPickFailed, setHasPickFailed] = useState(false);
  const hasPhoto = draft.pickedPhotoUri !== null || draft.photoPath !== null;

  async function pickPhoto() {
    setHasPickFailed(false);
    try {
      const pickedPhotoUri = await photos.pickPhoto();
      if (pickedPhotoUri !== null) onChange({ pickedPhotoUri });
    } catch {
      setHasPickFailed(true);
    }
  }

  return (
    <>
      {hasPhoto && <OccasionPhoto occasion={draft} size="preview" testID="draft-photo" />}
      <Columns>
        <Button
          title={getText(hasPhoto ? 'editor.replacePhoto' : 'editor.pickPhoto')}
          icon="image"
          onPress={pickPhoto}
          testID="occasion-pick-photo"
        />
        {hasPhoto && (
          <Button
            title={getText('editor.removePhoto')}
            icon="x"
            onPress={() => onChange({ pickedPhotoUri: null, photoPath: null })}
            testID="occasion-remove-photo"
          />
        )}
      </Columns>
      {hasPickFailed && (
        <Notice message={getText('editor.pickFailed')} isAlert testID="pick-failure" />
      )}
    </>
  );
}
