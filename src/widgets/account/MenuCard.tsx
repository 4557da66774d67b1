import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {Card, Divider} from '../../shared/ui/Card';

/** A card of rows with a line between each two. */
export const MenuCard = ({children}: {children: ReactNode}): ReactNode => (
  <Card style={styles.menu}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({menu: {gap: space.sm, paddingVertical: space.gutter}});
