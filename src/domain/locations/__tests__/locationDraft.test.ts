import { t } from '../../../../test/translate';
import { MAP_DATA } from '../../../data/mapData';
import { createDraft, reduceDraft, type DraftAction } from '../locationDraft';

const CONTEXT = { mapData: MAP_DATA, t };

function applyActions(...actions: DraftAction[]) {
  return actions.reduce(
    (draft, action) => reduceDraft(CONTEXT, draft, action),
    createDraft(CONTEXT, 'DE'),
  );
}

test('a pair pasted into one field fills both', () => {
  const draft = applyActions({
    type: 'changeField',
    axis: 'lat',
    text: '51.77, 9.58',
  });
  expect(draft.fields).toEqual({ lat: '51.77', lon: '9.58' });
});

test('degrees and minutes typed into one field stay in it', () => {
  const draft = applyActions(
    { type: 'changeField', axis: 'lat', text: '51 ' },
    { type: 'changeField', axis: 'lat', text: '51 4' },
  );
  expect(draft.fields).toEqual({ lat: '51 4', lon: '' });
});

test('degrees and minutes pasted into one field stay in it', () => {
  const draft = applyActions({
    type: 'changeField',
    axis: 'lat',
    text: '51 46.2',
  });
  expect(draft.fields).toEqual({ lat: '51 46.2', lon: '' });
});

test('deleting coordinates by character restores the earlier position', () => {
  const draft = applyActions(
    { type: 'choosePosition', position: { lat: 51.77, lon: 9.58 } },
    { type: 'changeQuery', text: '53, 10' },
    { type: 'changeQuery', text: '53, 1' },
    { type: 'changeQuery', text: '5' },
    { type: 'changeQuery', text: '' },
  );
  expect(draft.fields).toEqual({ lat: '51.77', lon: '9.58' });
});

test('clearing valid coordinates at once keeps their position', () => {
  const draft = applyActions(
    { type: 'changeQuery', text: '53, 10' },
    { type: 'changeQuery', text: '' },
  );
  expect(draft.fields).toEqual({ lat: '53', lon: '10' });
});

test('a drag replaces pasted coordinates', () => {
  const draft = applyActions(
    { type: 'changeQuery', text: '51.77, 9.58' },
    { type: 'moveCamera', camera: { lat: 52, lon: 10, spanDeg: 1 } },
  );
  expect(draft).toMatchObject({ query: '', fields: { lat: '52', lon: '10' } });
});

test('an invalid field leaves the map where it is', () => {
  const draft = applyActions(
    { type: 'changeQuery', text: '51.77, 9.58' },
    { type: 'changeField', axis: 'lat', text: '95' },
  );
  expect(draft.camera).toMatchObject({ lat: 51.77, lon: 9.58 });
});
