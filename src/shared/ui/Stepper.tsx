import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactNode, useState} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {radius} from '../theme/metrics';
import {useAnnouncement} from './announcements';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

type StepperProps = {
  value: number;
  max: number;
  onChange: (value: number) => void;
  /** With `remove`, the step down from 1 is a bin and reports 0. */
  labels: {less: string; more: string; remove?: string};
  style?: StyleProp<ViewStyle>;
};

export const Stepper = ({value, max, onChange, labels, style}: StepperProps): ReactNode => {
  const styles = useStyles();
  const removeLabel = value <= 1 ? labels.remove : undefined;
  const [wasPressed, setWasPressed] = useState(false);
  useAnnouncement(wasPressed ? String(value) : undefined);

  const changeValue = (nextValue: number): void => {
    setWasPressed(true);
    onChange(nextValue);
  };

  return (
    <View style={[styles.pill, style]}>
      <IconButton
        glyph={removeLabel ? Trash : Minus}
        label={removeLabel ?? labels.less}
        color="link"
        iconSize={19}
        disabled={value <= 1 && !removeLabel}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="label" weight="bold" align="center" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        glyph={Plus}
        label={labels.more}
        color="link"
        iconSize={19}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  value: {minWidth: 24},
}));
