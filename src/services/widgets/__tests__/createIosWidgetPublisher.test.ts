import { buildLocation } from '../../../../test/builders';
import { buildTestSnapshot } from '../../../../test/widgetSnapshot';
import { createIosWidgetPublisher } from '../createIosWidgetPublisher';

test('passes the snapshot to the native module as lossless JSON', async () => {
  const publishSnapshot = jest.fn();
  const snapshot = buildTestSnapshot({
    location: buildLocation({ name: '<b>&" 🦌' }),
  });

  await createIosWidgetPublisher({ publishSnapshot }).publish(snapshot);

  expect(JSON.parse(publishSnapshot.mock.calls[0][0])).toStrictEqual(snapshot);
});
