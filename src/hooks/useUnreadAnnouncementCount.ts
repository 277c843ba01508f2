export function useUnreadAnnouncementCount(): number {
  return 0;
}
