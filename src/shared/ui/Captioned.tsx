import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/palette';
import {AppText} from './AppText';

type CaptionedProps = {
  title: string;
  caption?: string;
  color?: ColorName;
  /** Lets the title be selected and copied. */
  selectable?: boolean;
};

/** A title over its caption, taking the free width of a row. */
export const Captioned = ({title, caption, color, selectable}: CaptionedProps): ReactNode => (
  <View style={styles.grow}>
    <AppText selectable={selectable} variant="item" color={color}>
      {title}
    </AppText>
    {caption ? (
      <AppText variant="meta" color={color === 'onFill' ? color : 'secondary'}>
        {caption}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({grow: {flex: 1}});
