/** Maps a string to a non-negative integer, so that a random id can serve as a random seed. */
export function hashString(text: string): number {
  let hash = 0;
  for (const character of text) {
    hash = (hash * 31 + (character.codePointAt(0) ?? 0)) % 2_147_483_647;
  }
  return hash;
}
