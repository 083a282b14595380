/** A message of the Datamart's broker, in its "v02" format. */
export interface Announcement {
  body: string;
  headers: Record<string, unknown>;
}

/** The announcement is acknowledged if this resolves, and delivered again if it rejects. */
export type AnnouncementHandler = (announcement: Announcement) => Promise<void>;

export interface AnnouncementSubscription {
  isConnected(): boolean;
  closeSubscription(): Promise<void>;
}

export interface AnnouncementSource {
  /** Does not wait for a connection. The subscription reconnects until it is closed. */
  openSubscription(handleAnnouncement: AnnouncementHandler): AnnouncementSubscription;
}
