import { useRef, useState } from 'react';
import { OccasionLimitError, PhotoCopyError } from '../storage/occasionRepository';
import { hasErrors } from '../utils/dateInput';
import {
  changeDraftBasis,
  convertDraftToFields,
  createDraftFromOccasion,
  createEmptyDraft,
  validateDraft,
} from '../utils/occasions';
import { useToday } from './useClock';
import { useDevice } from './useDevice';
import { useOccasion, useOccasionActions } from './useOccasions';
import { useSettings } from './useSettings';

/** Returns a key under "editor.failures". */
function getFailureKey(error) {
  if (error instanceof OccasionLimitError) return 'limit';
  return error instanceof PhotoCopyError ? 'photo' : 'store';
}

/** Holds the draft of the occasion `occasionId`, or of a new occasion on `day` if that is unset. */
export function useOccasionEditor({ occasionId, day, basis, includeYear }) {
  const { system } = useDevice();
  const { lunarVariant, corrections } = useSettings();
  const { saveOccasion } = useOccasionActions();
  const occasion = useOccasion(occasionId);
  const context = { today: useToday(), lunarVariant, corrections };

  // Created once, so that a retry after a failed save cannot add a second record.
  const [id] = useState(() => occasionId ?? system.createUuid());
  const [initialDraft] = useState(() =>
    occasion
      ? createDraftFromOccasion(occasion, day)
      : createEmptyDraft({ day, basis, includeYear }, context),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveFailureKey, setSaveFailureKey] = useState(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isSavingRef = useRef(false);

  const errors = validateDraft(draft, context);

  /** Resolves to the saved fields, or to null if nothing was saved. */
  async function saveDraft() {
    setWasSubmitted(true);
    if (hasErrors(errors) || isSavingRef.current) return null;
    isSavingRef.current = true;
    setSaveFailureKey(null);
    try {
      const fields = convertDraftToFields(draft);
      await saveOccasion(id, fields, draft.pickedPhotoUri);
      return fields;
    } catch (error) {
      setSaveFailureKey(getFailureKey(error));
      return null;
    } finally {
      isSavingRef.current = false;
    }
  }

  return {
    draft,
    errors: wasSubmitted ? errors : {},
    failureKey: wasSubmitted && hasErrors(errors) ? 'invalid' : saveFailureKey,
    isDirty: Object.keys(draft).some((field) => draft[field] !== initialDraft[field]),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    changeBasis: (nextBasis) => setDraft(changeDraftBasis(draft, nextBasis, context)),
    saveDraft,
  };
}
