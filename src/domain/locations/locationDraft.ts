import type { Coordinates, Location } from '../../types/location';
import type { Camera, TownData } from '../../types/map';
import type { Translate } from '../../types/translate';
import { createCloseUpCamera, getCountryCamera } from '../map/camera';
import type { Axis } from './coordinateError';
import { formatCoordinateField } from './formatCoordinates';
import { parseCoordinateField, parseCoordinates } from './parseCoordinates';

/** The state of the location editor. The fields are empty until the user chooses a position. */
export interface LocationDraft {
  query: string;
  fields: Record<Axis, string>;
  /** Null while the name follows the nearest town. */
  typedName: string | null;
  camera: Camera;
}

interface DraftContext {
  mapData: TownData;
  t: Translate;
}

export type DraftAction =
  | { type: 'changeQuery'; text: string }
  | { type: 'changeField'; axis: Axis; text: string }
  | { type: 'changeName'; text: string }
  | { type: 'choosePosition'; position: Coordinates }
  | { type: 'moveCamera'; camera: Camera };

export function createDraft(
  context: DraftContext,
  countryCode: string,
  location?: Location,
): LocationDraft {
  const draft = {
    query: '',
    fields: { lat: '', lon: '' },
    typedName: location?.name ?? null,
    camera: getCountryCamera(context.mapData, countryCode),
  };
  return location ? choosePosition(context, draft, location) : draft;
}

export function reduceDraft(
  context: DraftContext,
  draft: LocationDraft,
  action: DraftAction,
): LocationDraft {
  switch (action.type) {
    case 'changeQuery':
      return changeQuery(context, draft, action.text);
    case 'changeField':
      return changeField(context, draft, action.axis, action.text);
    case 'changeName':
      return { ...draft, typedName: action.text };
    case 'choosePosition':
      return choosePosition(context, draft, action.position);
    case 'moveCamera':
      return moveCamera(context, draft, action.camera);
  }
}

/** Returns null unless both fields are valid. */
export function parseFields(
  fields: LocationDraft['fields'],
): Coordinates | null {
  const lat = parseCoordinateField(fields.lat, 'lat');
  const lon = parseCoordinateField(fields.lon, 'lon');
  return 'value' in lat && 'value' in lon
    ? { lat: lat.value, lon: lon.value }
    : null;
}

export function haveSameFields(
  { fields }: LocationDraft,
  other: LocationDraft,
): boolean {
  return fields.lat === other.fields.lat && fields.lon === other.fields.lon;
}

export function hasUserInput(
  draft: LocationDraft,
  initialDraft: LocationDraft,
): boolean {
  return (
    draft.query.trim() !== '' ||
    draft.typedName !== initialDraft.typedName ||
    !haveSameFields(draft, initialDraft)
  );
}

function changeQuery(
  context: DraftContext,
  draft: LocationDraft,
  query: string,
): LocationDraft {
  const position = parseCoordinates(query);
  return 'error' in position
    ? { ...draft, query }
    : { ...choosePosition(context, draft, position), query };
}

function changeField(
  context: DraftContext,
  draft: LocationDraft,
  axis: Axis,
  text: string,
): LocationDraft {
  // A pasted pair fills both fields. A typed `51 4` must not, because it can become `51 46 N`.
  const isPasted = text.length > draft.fields[axis].length + 1;
  const pair = parseCoordinates(text);
  if (isPasted && !('error' in pair)) {
    return choosePosition(context, draft, pair);
  }
  const fields = { ...draft.fields, [axis]: text };
  const position = parseFields(fields);
  const camera = position
    ? createCloseUpCamera(context.mapData, position)
    : draft.camera;
  return { ...draft, query: '', fields, camera };
}

function choosePosition(
  { mapData, t }: DraftContext,
  draft: LocationDraft,
  position: Coordinates,
): LocationDraft {
  return {
    ...draft,
    query: '',
    fields: formatFields(t, position),
    camera: createCloseUpCamera(mapData, position),
  };
}

/** A zoom alone chooses no position. */
function moveCamera(
  { t }: DraftContext,
  draft: LocationDraft,
  camera: Camera,
): LocationDraft {
  const isZoomOnly =
    camera.lat === draft.camera.lat && camera.lon === draft.camera.lon;
  return isZoomOnly
    ? { ...draft, camera }
    : { ...draft, query: '', fields: formatFields(t, camera), camera };
}

function formatFields(
  t: Translate,
  { lat, lon }: Coordinates,
): LocationDraft['fields'] {
  return {
    lat: formatCoordinateField(t, lat),
    lon: formatCoordinateField(t, lon),
  };
}
