export function usePendingRequestCount(): number {
  return 0;
}
