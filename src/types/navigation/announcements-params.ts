export type AnnouncementsParams = {
  ManageAnnouncements: undefined;
  AnnouncementDetail: { announcementId: string };
  AnnouncementComposer:
    { announcementId?: string; title?: string; body?: string } | undefined;
};
