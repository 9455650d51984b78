import { useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { spacing } from '../theme/tokens';

/** A smaller overflow hides only the content's bottom padding. */
const MIN_OVERFLOW_HEIGHT = spacing.md;

interface DividedScrollViewProps extends Pick<
  ScrollViewProps,
  'bounces' | 'contentContainerStyle' | 'children'
> {
  hasFooter: boolean;
}

/** A ScrollView that draws a divider above the footer that follows it, while its content overflows. */
export function DividedScrollView({
  hasFooter,
  ...scrollViewProps
}: DividedScrollViewProps): ReactNode {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > MIN_OVERFLOW_HEIGHT;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        {...scrollViewProps}
      />
      {hasFooter && isOverflowing && <View style={styles.divider} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin keeps the divider from changing viewportHeight.
  divider: { height: 1, marginTop: -1, backgroundColor: colors.border },
}));
