import type { Coordinates, Location } from '../../types/location';
import type { Camera, TownData } from '../../types/map';
import type { Translate } from '../../types/translate';
import { createCloseUpCamera, getCountryCamera } from '../map/camera';
import type { Axis } from './coordinateError';
import { formatCoordinateField } from './formatCoordinates';
import { parseCoordinateField, parseCoordinates } from './parseCoordinates';

interface PositionState {
  /** Empty until the user chooses a position. */
  fields: Record<Axis, string>;
  camera: Camera;
}

/** The state of the location editor. */
export interface LocationDraft extends PositionState {
  query: string;
  stateBeforeQuery?: PositionState;
  /** Null while the name follows the nearest town. */
  typedName: string | null;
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
  const { fields, camera } = draft;
  const stateBeforeQuery =
    draft.query === '' ? { fields, camera } : draft.stateBeforeQuery;
  // Deleting `53, 10` by character passes through `53, 1`, which the user never chose.
  if (query === '' && 'error' in parseCoordinates(draft.query)) {
    return { ...draft, ...stateBeforeQuery, query };
  }
  const position = parseCoordinates(query);
  const nextDraft =
    'error' in position ? draft : choosePosition(context, draft, position);
  return { ...nextDraft, query, stateBeforeQuery };
}

function changeField(
  context: DraftContext,
  draft: LocationDraft,
  axis: Axis,
  text: string,
): LocationDraft {
  // A pasted pair fills both fields, unless it can be degrees and minutes, as in `51 46.2`.
  const isPasted = text.length > draft.fields[axis].length + 1;
  const canBeOneAngle = /^-?\d+ [\d.,]+$/.test(text.trim());
  const pair = parseCoordinates(text);
  if (isPasted && !canBeOneAngle && !('error' in pair)) {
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
