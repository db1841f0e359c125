import { Children, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, lift, space, themedStyles } from '../theme';
import Copy from './Copy';

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

const RowGroup = ({ title, footnote, children }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Copy role="heading" variant="label" ink="muted" style={styles.aside}>
          {title}
        </Copy>
      )}
      <View style={styles.block}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
      </View>
      {footnote !== undefined && (
        <Copy variant="caption" ink="muted" style={styles.aside}>
          {footnote}
        </Copy>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  section: { gap: space.s },
  aside: { paddingHorizontal: space.xs },
  block: { borderRadius: corner.l, backgroundColor: colours.card, overflow: 'hidden', ...lift.low },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colours.line },
}));

export default memo(RowGroup);
