/** Joins those of details that are present, as in "Math · 4:00 PM". */
export function joinDetails(
  ...details: (string | false | null | undefined)[]
): string {
  return details.filter(Boolean).join(' · ');
}
