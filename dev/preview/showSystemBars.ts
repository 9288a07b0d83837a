import { formatClockTime } from '../../src/domain/format/formatTime';
import { createFakeClock } from '../fakes/createFakeClock';
import type { FakeDevice } from '../fakes/createFakeDevice';

/** Keeps `data-time` current, from which preview.css draws the status bar and the home indicator. */
export function showSystemBars(device: FakeDevice): void {
  const clock = createFakeClock(device);
  function updateTime(): void {
    document.body.dataset.time = formatClockTime(
      clock.getTimeZone(),
      clock.getNow(),
    );
  }
  updateTime();
  clock.subscribeToTick(updateTime);
}
