import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createDraft,
  hasUserInput,
  haveSameFields,
  parseFields,
  reduceDraft,
  type DraftAction,
  type LocationDraft,
} from '../../../domain/locations/locationDraft';
import { isCoordinateInput } from '../../../domain/locations/parseCoordinates';
import {
  validateDraft,
  type DraftErrors,
} from '../../../domain/locations/validateDraft';
import { proposeLocationName } from '../../../domain/map/findNearestTown';
import { MIN_QUERY_LENGTH } from '../../../domain/map/searchTowns';
import type { Coordinates, Location } from '../../../types/location';
import type { TownData } from '../../../types/map';

interface LocationDraftState {
  draft: LocationDraft;
  dispatch: (action: DraftAction) => void;
  /** Null until the fields hold a valid position. */
  position: Coordinates | null;
  name: string;
  isTownQuery: boolean;
  errors: DraftErrors;
  isDirty: boolean;
}

export function useLocationDraft(
  mapData: TownData,
  countryCode: string,
  location?: Location,
): LocationDraftState {
  const { t } = useTranslation();
  const context = { mapData, t };
  const [initialDraft] = useState(() =>
    createDraft(context, countryCode, location),
  );
  const [draft, dispatch] = useReducer(
    (state: LocationDraft, action: DraftAction) =>
      reduceDraft(context, state, action),
    initialDraft,
  );

  // The fields round a stored position, and saving the rounded one would drop its forecast.
  const position =
    location && haveSameFields(draft, initialDraft)
      ? { lat: location.lat, lon: location.lon }
      : parseFields(draft.fields);
  const name =
    draft.typedName ??
    (position && proposeLocationName(mapData, position)) ??
    '';
  const isTownQuery =
    draft.query.trim().length >= MIN_QUERY_LENGTH &&
    !isCoordinateInput(draft.query);

  return {
    draft,
    dispatch,
    position,
    name,
    isTownQuery,
    errors: validateDraft(draft, name),
    isDirty: hasUserInput(draft, initialDraft),
  };
}
