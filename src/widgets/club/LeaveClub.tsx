import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLeaveClub} from '../../features/api/membershipApi';
import type {Standing} from '../../features/club/standing';
import {describeError} from '../../features/localisation/describeError';
import {showToast} from '../../features/toasts/toasts';
import {ConfirmSheet} from '../../shared/ui/ConfirmSheet';
import {TextButton} from '../../shared/ui/TextButton';

export const LeaveClub = ({standing: {freeUnits, underWay}}: {standing: Standing}): ReactNode => {
  const {t} = useTranslation('club', {keyPrefix: 'leave'});
  const [isAsking, setAsking] = useState(false);
  const leaving = useLeaveClub();
  const losses = [
    t('text'),
    freeUnits > 0 && t('free', {count: freeUnits}),
    underWay.length > 0 && t('progress', {count: underWay.length}),
  ];

  const ask = (): void => {
    leaving.reset();
    setAsking(true);
  };

  // Success unmounts this, so `mutate` would never call back. The sheet shows a failure.
  const leave = (): Promise<void> =>
    leaving.mutateAsync().then(
      () => showToast({text: t('done')}),
      () => setAsking(true),
    );

  return (
    <>
      <TextButton label={t('action')} color="error" onPress={ask} style={styles.link} />
      <ConfirmSheet
        visible={isAsking}
        title={t('title')}
        text={losses.filter(Boolean).join('\n• ')}
        confirmLabel={t('confirm')}
        keepLabel={t('keep')}
        loading={leaving.isPending}
        error={leaving.error ? describeError(leaving.error) : undefined}
        onConfirm={leave}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({link: {alignSelf: 'center'}});
