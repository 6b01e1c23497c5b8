/** Returns the first letters of the first and last words that contain a letter. */
export function getInitials(displayName: string): string {
  const letters = displayName.split(' ').flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
