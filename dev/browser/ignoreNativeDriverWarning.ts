const WARNING_PREFIX = "Animated: `useNativeDriver` is not supported";

/** Browsers have no native animation driver, and the warning's advice applies only to phones. */
export function ignoreNativeDriverWarning(): void {
  const { warn } = console;
  Object.assign(console, {
    warn(...values: unknown[]): void {
      if (!String(values[0]).startsWith(WARNING_PREFIX)) {
        warn(...values);
      }
    },
  });
}
