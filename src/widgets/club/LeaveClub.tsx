import Gift from 'lucide-react-native/icons/gift';
import Stamp from 'lucide-react-native/icons/stamp';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLeaveClub} from '../../features/api/membershipApi';
import type {Standing} from '../../features/club/standing';
import {describeError} from '../../features/localisation/describeError';
import {showToast} from '../../features/toasts/toasts';
import {ConfirmSheet} from '../../shared/ui/ConfirmSheet';
import {TextButton} from '../../shared/ui/TextButton';
import {DetailRow} from '../orders/DetailRow';

export const LeaveClub = ({standing: {freeUnits, underWay}}: {standing: Standing}): ReactNode => {
  const {t} = useTranslation('club', {keyPrefix: 'leave'});
  const [isSheetOpen, setSheetOpen] = useState(false);
  const {mutateAsync, reset, isPending, error} = useLeaveClub();

  const openSheet = (): void => {
    reset();
    setSheetOpen(true);
  };

  // Success unmounts this component, so the callbacks of `mutate` would never run.
  const leaveClub = (): Promise<void> =>
    mutateAsync().then(
      () => showToast({text: t('done')}),
      () => setSheetOpen(true),
    );

  return (
    <>
      <TextButton label={t('action')} color="error" onPress={openSheet} style={styles.link} />
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('title')}
        text={t('text')}
        confirmLabel={t('confirm')}
        keepLabel={t('keep')}
        loading={isPending}
        error={error ? describeError(error) : undefined}
        onConfirm={leaveClub}
        onClose={() => setSheetOpen(false)}>
        {freeUnits > 0 && (
          <DetailRow icon={Gift} hue="pink" title={t('free', {count: freeUnits})} />
        )}
        {underWay.length > 0 && (
          <DetailRow icon={Stamp} hue="violet" title={t('progress', {count: underWay.length})} />
        )}
      </ConfirmSheet>
    </>
  );
};

const styles = StyleSheet.create({link: {alignSelf: 'center'}});
