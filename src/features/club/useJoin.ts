import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../api/http/apiError';
import {useJoinClub} from '../api/membershipApi';
import {describeError} from '../localisation/describeError';
import {requireSignIn} from '../session/signInFlow';
import {showToast} from '../toasts/toasts';

/** Joins at once, or as soon as the shopper has signed in. */
export const useJoin = (): {join: () => void; isJoining: boolean} => {
  const {t} = useTranslation('club');
  const {mutateAsync, isPending} = useJoinClub();

  const send = async (): Promise<void> => {
    try {
      await mutateAsync();
      showToast({tone: 'success', text: t('welcome')});
    } catch (error) {
      if (hasErrorCode(error, 'no_session')) requireSignIn(send, 'expired');
      else showToast({tone: 'error', text: describeError(error)});
    }
  };

  return {join: () => requireSignIn(send, 'club'), isJoining: isPending};
};
