import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeError} from '../../features/localisation/describeError';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Spinner} from '../../shared/ui/Spinner';

export const ChargeProgress = ({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}): ReactNode => {
  const {t} = useTranslation(['checkout', 'common']);
  return error ? (
    <EmptyState
      icon={CloudAlert}
      hue="orange"
      title={t('card.unansweredTitle')}
      text={t('card.unanswered', {cause: describeError(error)})}
      action={{label: t('common:retry'), onPress: onRetry}}
    />
  ) : (
    <View style={styles.waiting}>
      <EmptyState
        inline
        icon={CreditCard}
        hue="blue"
        title={t('card.paying')}
        text={t('card.payingText')}
      />
      <Spinner />
    </View>
  );
};

const styles = StyleSheet.create({waiting: {flex: 1, justifyContent: 'center'}});
