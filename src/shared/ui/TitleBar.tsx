import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {space} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

type BackButtonProps = {onBack?: () => void; color?: ColorName; ground?: ColorName};

export const BackButton = ({onBack, ...look}: BackButtonProps): ReactNode => {
  const {t} = useTranslation('common');
  const navigation = useNavigation();
  return (
    <IconButton
      {...look}
      glyph={ChevronLeft}
      label={t('back')}
      onPress={onBack ?? navigation.goBack}
    />
  );
};

export type TitleBarProps = {
  title: string;
  /** A tab's first screen: a large title and no way back. */
  root?: boolean;
  large?: boolean;
  onBack?: () => void;
  /** Quiet text at the far end, such as a count. */
  note?: string;
  trailing?: ReactNode;
};

export const TitleBar = ({
  title,
  root,
  large = root,
  onBack,
  note,
  trailing,
  color,
}: TitleBarProps & {color?: ColorName}): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {!root && <BackButton onBack={onBack} color={color} />}
      <View style={[styles.words, root && styles.indented]}>
        <AppText
          role="heading"
          variant={large ? 'title' : 'heading'}
          color={color}
          style={styles.title}>
          {title}
        </AppText>
        {note ? (
          <AppText color={color ?? 'secondary'} maxFontSizeMultiplier={1.3}>
            {note}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
};

const useStyles = createStyles(({isLargeText}) => ({
  bar: {minHeight: 56, flexDirection: 'row', alignItems: 'center', padding: space.xs},
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingRight: space.gutter,
  },
  indented: {paddingLeft: space.gutter},
  title: {flexShrink: 1},
}));
