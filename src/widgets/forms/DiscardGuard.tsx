import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../shared/ui/ConfirmSheet';

type LeaveGuardProps = {
  isActive: boolean;
  labels: Record<'title' | 'text' | 'confirm' | 'keep', string>;
};

/** While `isActive`, asks for confirmation before the screen closes by button or by gesture. */
export const LeaveGuard = ({isActive, labels}: LeaveGuardProps): ReactNode => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmSheet
        visible
        title={labels.title}
        text={labels.text}
        confirmLabel={labels.confirm}
        keepLabel={labels.keep}
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

/** A `LeaveGuard` for a form with unsaved input. */
export const DiscardGuard = ({isEdited}: {isEdited: boolean}): ReactNode => {
  const {t} = useTranslation('forms');
  return <LeaveGuard isActive={isEdited} labels={t('discard', {returnObjects: true})} />;
};
