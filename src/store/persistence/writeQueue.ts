import type { Services } from '../../types/services';
import { createTaskQueue } from '../taskQueue';
import type { StorageContent } from './readStoredState';
import {
  serializeSlices,
  STORED_SLICE_NAMES,
  type StoredState,
} from './storedState';

export interface WriteQueue {
  /** Writes each slice that differs from the last successful write, so a failed write is retried. */
  writeState: (state: StoredState) => Promise<void>;
}

export function createWriteQueue(
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
  content: StorageContent,
): WriteQueue {
  const taskQueue = createTaskQueue();
  const pendingBackups = new Map(Object.entries(content.backups));
  let writtenState = content.state;

  async function writeBackup(sliceName: string): Promise<void> {
    const text = pendingBackups.get(sliceName);
    if (text !== undefined) {
      await storage.setMany({
        [`${sliceName}.backup.${clock.getNow()}`]: text,
      });
      pendingBackups.delete(sliceName);
    }
  }

  async function writeChangedSlices(state: StoredState): Promise<void> {
    const changedNames = STORED_SLICE_NAMES.filter(
      name => state[name] !== writtenState[name],
    );
    if (changedNames.length === 0) {
      return;
    }
    for (const name of changedNames) {
      await writeBackup(name);
    }
    await storage.setMany(serializeSlices(state, changedNames));
    writtenState = state;
  }

  return {
    writeState: state => taskQueue.runTask(() => writeChangedSlices(state)),
  };
}
