import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import type {Hue} from '../../shared/theme/palette';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Captioned} from '../../shared/ui/Captioned';
import {IconBadge} from '../../shared/ui/IconBadge';
import {type Action, TextButton} from '../../shared/ui/TextButton';

type DetailRowProps = {
  icon: LucideIcon;
  hue: Hue;
  title: string;
  caption?: string;
  selectable?: boolean;
  action?: Action;
};

export const DetailRow = ({icon, hue, action, ...text}: DetailRowProps): ReactNode => {
  const styles = useStyles();
  const {isLargeText} = useTheme();
  return (
    <View style={styles.detail}>
      <View style={styles.row}>
        {!isLargeText && <IconBadge glyph={icon} hue={hue} size={40} />}
        <Captioned {...text} />
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
};

const useStyles = createStyles(({isLargeText}) => ({
  detail: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    justifyContent: 'flex-end',
    columnGap: space.gutter,
  },
  row: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
  },
}));
