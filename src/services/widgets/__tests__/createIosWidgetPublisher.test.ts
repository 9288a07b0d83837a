import { buildLocation } from '../../../../test/builders';
import { SPECIAL_NAMES } from '../../../../test/specialNames';
import { buildTestSnapshot } from '../../../../test/widgetSnapshot';
import type { WidgetSnapshot } from '../../../types/widget';
import { createIosWidgetPublisher } from '../createIosWidgetPublisher';

/** Returns the parsed JSON that the native module receives for `snapshot`. */
async function readPublishedSnapshot(
  snapshot: WidgetSnapshot,
): Promise<WidgetSnapshot> {
  const publishSnapshot = jest.fn();
  await createIosWidgetPublisher({ publishSnapshot }).publish(snapshot);
  return JSON.parse(publishSnapshot.mock.calls[0][0]);
}

test('passes the snapshot to the native module as lossless JSON', async () => {
  const snapshot = buildTestSnapshot();

  expect(await readPublishedSnapshot(snapshot)).toStrictEqual(snapshot);
});

test.each(SPECIAL_NAMES)(
  'each entry of both widgets has the name %s unchanged',
  async name => {
    const { entries } = await readPublishedSnapshot(
      buildTestSnapshot({ location: buildLocation({ name }), isPremium: true }),
    );

    const titles = entries.flatMap(({ small, medium }) => [
      small.title,
      medium.title,
    ]);
    expect(new Set(titles)).toEqual(new Set([name]));
  },
);
