import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {radius, space} from '../theme/metrics';

/** `attached` squares the top, for a card that continues a plain header. */
export const Card = ({attached, style, ...rest}: ViewProps & {attached?: boolean}): ReactNode => {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, attached && styles.attached, style]} />;
};

export const Divider = (): ReactNode => <View style={useStyles().divider} />;

const useStyles = createStyles(({colors}) => ({
  card: {
    gap: space.gutter,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  attached: {borderTopLeftRadius: 0, borderTopRightRadius: 0, paddingTop: space.xs},
  divider: {height: 1, backgroundColor: colors.field},
}));
