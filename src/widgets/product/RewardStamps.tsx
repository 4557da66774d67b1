import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';
import {ProgressBar} from '../../shared/ui/ProgressBar';

const MOST_STAMPS = 6;

/** Progress towards a free product, as a stamp card. The words beside it say the same. */
export const RewardStamps = ({counted, needed}: {counted: number; needed: number}): ReactNode => {
  const {t} = useTranslation('product');
  const styles = useStyles();
  if (needed > MOST_STAMPS) {
    const label = t('reward.progress', {counted, needed});
    return (
      <View style={styles.bar}>
        <ProgressBar label={label} value={counted} max={needed} color="clubFill" />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({length: needed}, (_, index) => (
        <View key={index} style={[styles.stamp, index < counted ? styles.earned : styles.open]}>
          {index < counted && <Icon glyph={Check} color="onFill" size={14} />}
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {minWidth: 96},
  row: {flexDirection: 'row', gap: space.xs},
  stamp: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  earned: {backgroundColor: colors.clubFill},
  open: {borderWidth: 2, borderStyle: 'dashed', borderColor: colors.clubFill},
}));
