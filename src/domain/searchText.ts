/** Lowercases `text` and removes its accents, so that "Café" and "cafe" compare equal. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replaceAll(/[\u0300-\u036F]/g, "");
}
