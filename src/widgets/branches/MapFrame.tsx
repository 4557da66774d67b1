import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Card} from '../../shared/ui/Card';

/** The map's place, continuing the header. It gives way to the list when text is large. */
export const MapFrame = ({children}: {children?: ReactNode}): ReactNode => {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const share = useTheme().isLargeText ? 0.18 : 0.28;
  return (
    <Card attached style={styles.card}>
      <View style={[styles.map, {height: height * share}]}>{children}</View>
    </Card>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {padding: space.sm, paddingTop: 0},
  map: {borderRadius: radius.picture, backgroundColor: colors.track, overflow: 'hidden'},
}));
