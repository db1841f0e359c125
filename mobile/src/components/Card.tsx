import { memo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { corner, lift, space, themedStyles } from '../theme';

interface Props extends ViewProps {
  selected?: boolean;
}

const Card = ({ selected, style, ...rest }: Props): ReactElement => {
  const styles = useStyles();
  return <View style={[styles.card, selected && styles.selected, style]} {...rest} />;
};

const useStyles = themedStyles(({ colours, tones }) => ({
  card: {
    gap: space.m,
    padding: space.l,
    borderRadius: corner.l,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
    ...lift.low,
  },
  selected: { borderColor: tones.brand.solid, boxShadow: `0 0 0 1px ${tones.brand.solid}` },
}));

export default memo(Card);
