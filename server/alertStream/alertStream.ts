import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Clock } from '../clock';
import { parseAnnouncedPath } from './announcementParser';
import type {
  Announcement,
  AnnouncementSource,
  AnnouncementSubscription,
} from './announcementSource';
import { insertDownload } from './downloadRepository';

const MAX_LOGGED_BODY_LENGTH = 400;

/** This process's consumer of announcements, which turns each into a row of `cap_downloads`. */
export interface AlertStream {
  isConnected(): boolean;
  startConsumer(): void;
  stopConsumer(): Promise<void>;
}

export function createAlertStream(
  source: AnnouncementSource | undefined,
  { database, clock, logger }: { database: Pool; clock: Clock; logger: Logger },
): AlertStream {
  let subscription: AnnouncementSubscription | undefined;

  async function enqueueDownload(announcement: Announcement): Promise<void> {
    const path = parseAnnouncedPath(announcement);
    if (path === null) {
      const body = announcement.body.slice(0, MAX_LOGGED_BODY_LENGTH);
      logger.warn({ body }, 'Announcement names no CAP document');
    } else {
      await insertDownload(database, path, new Date(clock.getTimeMs()));
    }
  }

  return {
    isConnected: () => subscription?.isConnected() ?? false,
    startConsumer() {
      subscription ??= source?.openSubscription(enqueueDownload);
    },
    async stopConsumer() {
      await subscription?.closeSubscription();
      subscription = undefined;
    },
  };
}
