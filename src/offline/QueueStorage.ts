import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import noop from 'lodash/noop';

import type { FileContent, KeyValueStorage } from '@/platform';

import { EMPTY_QUEUE, type Queue } from './edits';

/** `MIGRATIONS[n]` converts a stored queue from version `n` to `n + 1`. Only append to it. */
const MIGRATIONS: ((queue: unknown) => unknown)[] = [];

interface StoredQueue {
  version: number;
  queue: unknown;
}

export interface Attachment {
  editId: string;
  file: FileContent;
}

/** Each user's queue on disk: one value, so that a change is atomic, and one value per file. */
export class QueueStorage {
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {}

  async readQueue(userId: string): Promise<Queue> {
    const json = await this.storage.getItem(getQueueKey(userId));
    if (json === null) return EMPTY_QUEUE;
    const storedQueue = attempt(() => JSON.parse(json) as StoredQueue | null);
    if (isError(storedQueue) || !storedQueue?.queue) return { ...EMPTY_QUEUE, wasUnreadable: true };
    const { version, queue } = storedQueue;
    return MIGRATIONS.slice(version).reduce<unknown>(
      (value, migrate) => migrate(value),
      queue,
    ) as Queue;
  }

  async readFile(userId: string, editId: string): Promise<FileContent | null> {
    const json = await this.storage.getItem(getFileKey(userId, editId));
    return json === null ? null : (JSON.parse(json) as FileContent);
  }

  /** Applies `transform` after every earlier update, and returns the queue as it was stored. */
  updateQueue(
    userId: string,
    transform: (queue: Queue) => Queue,
    attachment?: Attachment,
  ): Promise<Queue> {
    const update = this.lastUpdate.then(async () => {
      if (attachment) {
        const { editId, file } = attachment;
        await this.storage.setItem(getFileKey(userId, editId), JSON.stringify(file));
      }
      const queue = transform(await this.readQueue(userId));
      const storedQueue: StoredQueue = { version: MIGRATIONS.length, queue };
      await this.storage.setItem(getQueueKey(userId), JSON.stringify(storedQueue));
      await this.removeUnusedFiles(userId, queue);
      return this.readQueue(userId);
    });
    this.lastUpdate = update.catch(noop);
    return update;
  }

  private async removeUnusedFiles(userId: string, { waiting, rejections }: Queue): Promise<void> {
    const rejectedEdits = rejections.flatMap(({ edit, dependents }) => [edit, ...dependents]);
    const usedKeys = new Set(
      [...waiting, ...rejectedEdits].map(({ id }) => getFileKey(userId, id)),
    );
    for (const key of await this.storage.getAllKeys()) {
      const isUnused = key.startsWith(getFileKey(userId, '')) && !usedKeys.has(key);
      if (isUnused) await this.storage.removeItem(key);
    }
  }
}

function getQueueKey(userId: string): string {
  return `${userId}/queue`;
}

function getFileKey(userId: string, editId: string): string {
  return `${userId}/files/${editId}`;
}
