import {memo, useId} from 'react';
import {Defs, Ellipse, RadialGradient, Stop} from 'react-native-svg';
import {HUES} from '../../shared/theme/palette';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Backdrop} from '../../shared/ui/Gradient';

export const Glows = memo(() => {
  const id = useId();
  const {colors, isDark} = useTheme();
  const glows = [
    {color: HUES.pink, strength: 0.6, cx: 2, cy: 86, rx: 52, ry: 70},
    {color: HUES.teal, strength: 0.5, cx: 100, cy: 6, rx: 46, ry: 62},
    {color: colors.onFill, strength: 0.34, cx: 88, cy: 100, rx: 40, ry: 52},
  ];
  return (
    <Backdrop>
      <Defs>
        {glows.map(({color, strength}, index) => (
          <RadialGradient key={color} id={`${id}${index}`}>
            <Stop offset={0} stopColor={color} stopOpacity={isDark ? strength / 2 : strength} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {glows.map(({color, strength, ...shape}, index) => (
        <Ellipse key={color} {...shape} fill={`url(#${id}${index})`} />
      ))}
    </Backdrop>
  );
});
