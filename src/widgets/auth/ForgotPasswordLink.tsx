import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSettings} from '../../features/api/settingsApi';
import {space} from '../../shared/theme/metrics';
import {TextButton} from '../../shared/ui/TextButton';

/** Hidden when the server has no way to send a code. */
export const ForgotPasswordLink = ({onPress}: {onPress: () => void}): ReactNode => {
  const {t} = useTranslation('auth');
  if (useSettings().data?.passwordReset === false) return null;
  return <TextButton label={t('forgot')} onPress={onPress} style={styles.link} />;
};

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-end', marginVertical: -space.sm, paddingHorizontal: space.xs},
});
