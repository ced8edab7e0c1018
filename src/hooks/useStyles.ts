import { useMemo } from "react";

import { type AppTheme, useAppTheme } from "src/style/themes";

/** `createStyles` is the function that a component's `.styles.ts` file exports. */
export function useStyles<Styles>(createStyles: (theme: AppTheme) => Styles): Styles {
  const theme = useAppTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
