import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {type Hue, HUES} from '../theme/palette';
import {Gradient} from './Gradient';

const STRENGTHS = [0.08, 0.28];

/** A soft one-hue ground for a picture or an icon. */
export const Wash = ({hue, style, children, ...rest}: ViewProps & {hue: Hue}): ReactNode => {
  const colors = useMemo(() => [HUES[hue], HUES[hue]], [hue]);
  return (
    <View {...rest} style={[styles.clip, style]}>
      <Gradient colors={colors} opacities={STRENGTHS} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({clip: {overflow: 'hidden'}});
