import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../../features/api/settingsApi';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {TextButton} from '../../shared/ui/TextButton';

/** Hidden when the server has no way to send a code. */
export const ForgotPasswordLink = ({onPress}: {onPress: () => void}): ReactNode => {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  if (useSettings().data?.passwordReset === false) return null;
  return <TextButton label={t('forgot')} onPress={onPress} style={styles.link} />;
};

const useStyles = createStyles(({isLargeText}) => ({
  link: {
    alignSelf: isLargeText ? 'center' : 'flex-end',
    marginVertical: isLargeText ? 0 : -space.sm,
    paddingHorizontal: space.xs,
  },
}));
