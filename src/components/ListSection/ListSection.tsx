import { ListDivider } from "src/components/ListSection/ListDivider";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "src/components/AppText/AppText";
import { Card } from "src/components/Card/Card";
import { createStyles } from "src/components/ListSection/ListSection.styles";
import { useStyles } from "src/hooks/useStyles";

interface Props {
  title?: string;
  footnote?: string;
  /** The rows. A divider is drawn between direct children. */
  children: ReactNode;
}

export function ListSection({ title, footnote, children }: Props): ReactElement {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter((child) => isValidElement(child));

  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="caption" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <ListDivider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <AppText variant="secondary" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}
