import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../api/http/apiError';
import {useJoinClub} from '../api/membershipApi';
import {describeError} from '../localisation/describeError';
import {requireSignIn} from '../session/signInFlow';
import {showToast} from '../toasts/toasts';

type JoinAction = {join: () => void; isJoining: boolean; errorText: string | undefined};

/** Joins at once, or as soon as the shopper has signed in. */
export const useJoin = (): JoinAction => {
  const {t} = useTranslation('club');
  const {mutateAsync, isPending, error} = useJoinClub();

  const sendRequest = async (): Promise<void> => {
    try {
      await mutateAsync();
      showToast({tone: 'success', text: t('welcome')});
    } catch (requestError) {
      if (hasErrorCode(requestError, 'no_session')) requireSignIn(sendRequest, 'expired');
    }
  };

  return {
    join: () => requireSignIn(sendRequest, 'club'),
    isJoining: isPending,
    errorText: error ? describeError(error) : undefined,
  };
};
