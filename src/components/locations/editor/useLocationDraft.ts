import { useMemo, useReducer, useState } from 'react';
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
import { MIN_QUERY_LENGTH, searchTowns } from '../../../domain/map/searchTowns';
import type { Coordinates, Location } from '../../../types/location';
import type { Town, TownData } from '../../../types/map';

interface LocationDraftState {
  draft: LocationDraft;
  dispatch: (action: DraftAction) => void;
  /** Null until the fields hold a valid position. */
  position: Coordinates | null;
  name: string;
  /** Null unless the query is a town name. */
  towns: Town[] | null;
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
  const { query, camera } = draft;

  // The fields round a stored position, and saving the rounded one would drop its forecast.
  const position =
    location && haveSameFields(draft, initialDraft)
      ? { lat: location.lat, lon: location.lon }
      : parseFields(draft.fields);
  const name =
    draft.typedName ??
    (position && proposeLocationName(mapData, position)) ??
    '';
  const towns = useMemo(
    () =>
      query.trim().length < MIN_QUERY_LENGTH || isCoordinateInput(query)
        ? null
        : searchTowns(mapData, query, camera),
    [mapData, query, camera],
  );

  return {
    draft,
    dispatch,
    position,
    name,
    towns,
    errors: validateDraft(draft, name),
    isDirty: hasUserInput(draft, initialDraft),
  };
}
