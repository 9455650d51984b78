import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { sizes, spacing } from '../theme/tokens';
import { Card } from './Card';

interface ListCardProps {
  isInset?: boolean;
  children: ReactNode;
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({ isInset, children }: ListCardProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} isInset={isInset}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function RowDivider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: {
    height: 1,
    marginLeft: spacing.lg + sizes.iconTile + spacing.md,
    backgroundColor: colors.border,
  },
}));
