export interface Haptics {
  playSuccess(): void;
  playTap(): void;
}
