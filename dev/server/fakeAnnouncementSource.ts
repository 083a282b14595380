import type {
  AnnouncementHandler,
  AnnouncementSource,
} from '../../server/alertStream/announcementSource';

export interface FakeAnnouncementSource extends AnnouncementSource {
  /** Resolves once the newest subscriber has acknowledged the announcement of `path`. */
  announcePath(path: string, baseUrl?: string): Promise<void>;
}

export function formatAnnouncement(path: string, baseUrl = 'http://127.0.0.1/'): string {
  return `20270713204200.000 ${baseUrl} /${path}`;
}

export function createFakeAnnouncementSource(
  isConnected = (): boolean => true,
): FakeAnnouncementSource {
  const handlers = new Set<AnnouncementHandler>();
  return {
    openSubscription(handleAnnouncement) {
      handlers.add(handleAnnouncement);
      return {
        isConnected,
        async closeSubscription() {
          handlers.delete(handleAnnouncement);
        },
      };
    },
    async announcePath(path, baseUrl) {
      const handleAnnouncement = [...handlers].at(-1);
      if (handleAnnouncement === undefined || !isConnected()) {
        throw new Error(`No subscriber is connected to receive path="${path}"`);
      }
      await handleAnnouncement({ body: formatAnnouncement(path, baseUrl), headers: {} });
    },
  };
}
