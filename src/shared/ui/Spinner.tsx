import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {ColorName} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';

export const Spinner = ({color = 'link'}: {color?: ColorName}): ReactNode => {
  const {t} = useTranslation('common');
  const {colors} = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors[color]} />;
};
