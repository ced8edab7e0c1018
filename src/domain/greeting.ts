export function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 17) {
    return "Good evening";
  }
  return hour < 12 ? "Good morning" : "Good afternoon";
}
