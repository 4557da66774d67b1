import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../shared/ui/ConfirmSheet';

/** Asks before the screen closes on unsaved typing, whether by button or by gesture. */
export const DiscardGuard = ({isEdited}: {isEdited: boolean}): ReactNode => {
  const {t} = useTranslation('forms');
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isEdited, ({data}) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        visible
        title={t('discard.title')}
        text={t('discard.text')}
        confirmLabel={t('discard.confirm')}
        keepLabel={t('discard.keep')}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      />
    )
  );
};
