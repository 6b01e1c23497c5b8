import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import noop from 'lodash/noop';

import type { FileContent, KeyValueStorage } from '@/platform';

import { CIPHERTEXT_MIME_TYPE, EMPTY_QUEUE, type Queue } from './edits';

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

  /** `ciphertextStorage` holds the files that are already encrypted, which can be large. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly ciphertextStorage: KeyValueStorage,
  ) {}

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
    const key = getFileKey(userId, editId);
    const base64 = await this.ciphertextStorage.getItem(key);
    if (base64 !== null) return { base64, mimeType: CIPHERTEXT_MIME_TYPE };
    const json = await this.storage.getItem(key);
    return json === null ? null : (JSON.parse(json) as FileContent);
  }

  /** Applies `transform` after every earlier update, and returns the queue as it was stored. */
  updateQueue(
    userId: string,
    transform: (queue: Queue) => Queue,
    attachment?: Attachment,
  ): Promise<Queue> {
    const update = this.lastUpdate.then(async () => {
      if (attachment) await this.writeFile(userId, attachment);
      const queue = transform(await this.readQueue(userId));
      const storedQueue: StoredQueue = { version: MIGRATIONS.length, queue };
      await this.storage.setItem(getQueueKey(userId), JSON.stringify(storedQueue));
      await this.removeUnusedFiles(userId, queue);
      return this.readQueue(userId);
    });
    this.lastUpdate = update.catch(noop);
    return update;
  }

  /** Removes the queue, its files and its key, which contains `userId`. */
  async deleteQueue(userId: string): Promise<void> {
    await this.updateQueue(userId, () => EMPTY_QUEUE);
    await this.storage.removeItem(getQueueKey(userId));
  }

  private writeFile(userId: string, { editId, file }: Attachment): Promise<void> {
    const key = getFileKey(userId, editId);
    return file.mimeType === CIPHERTEXT_MIME_TYPE
      ? this.ciphertextStorage.setItem(key, file.base64)
      : this.storage.setItem(key, JSON.stringify(file));
  }

  private async removeUnusedFiles(userId: string, { waiting, rejections }: Queue): Promise<void> {
    const rejectedEdits = rejections.flatMap(({ edit, dependents }) => [edit, ...dependents]);
    const usedKeys = new Set(
      [...waiting, ...rejectedEdits].map(({ id }) => getFileKey(userId, id)),
    );
    for (const storage of [this.storage, this.ciphertextStorage]) {
      for (const key of await storage.getAllKeys()) {
        const isUnused = key.startsWith(getFileKey(userId, '')) && !usedKeys.has(key);
        if (isUnused) await storage.removeItem(key);
      }
    }
  }
}

function getQueueKey(userId: string): string {
  return `${userId}/queue`;
}

function getFileKey(userId: string, editId: string): string {
  return `${userId}/files/${editId}`;
}
