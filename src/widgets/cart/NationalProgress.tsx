import {NATIONAL_MINIMUM_CENTS, type Problem} from '@patli/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeProblem} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {useAnnouncement} from '../../shared/ui/announcements';
import {AppText} from '../../shared/ui/AppText';
import {ProgressBar} from '../../shared/ui/ProgressBar';

export const NationalProgress = ({blockers}: {blockers: readonly Problem[]}): ReactNode => {
  const {t} = useTranslation('cart');
  const {money} = useFormat();
  const shortfall = blockers.find(blocker => blocker.code === 'national_minimum');
  const minimum = t('national.minimum', {amount: money(NATIONAL_MINIMUM_CENTS)});
  const status = shortfall ? describeProblem(shortfall) : t('national.reached');
  useAnnouncement(status);
  return (
    <View style={styles.progress}>
      <AppText weight="semibold" color={shortfall ? 'text' : 'success'}>
        {status}
      </AppText>
      <ProgressBar
        label={minimum}
        value={NATIONAL_MINIMUM_CENTS - (shortfall?.amountCents ?? 0)}
        max={NATIONAL_MINIMUM_CENTS}
        color={shortfall ? 'selected' : 'success'}
      />
      <AppText variant="meta" color="secondary">
        {minimum}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({progress: {gap: 6, padding: space.xs}});
