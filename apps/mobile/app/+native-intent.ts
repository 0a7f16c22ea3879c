/** A share from another app arrives as a link. The time tells one share from the next. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes('://expo-sharing') ? `/import?share=${Date.now()}` : path;
}
