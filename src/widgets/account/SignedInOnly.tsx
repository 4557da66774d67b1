import type {User} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useAppSelector} from '../../features/redux/store';
import {useUser} from '../../features/session/useUser';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {SignedOutState} from '../status/FailureState';

type SignedInOnlyProps = {title: string; children: (user: User) => ReactNode};

/** Takes a whole screen away, with whatever was typed in it, once the session has ended. */
export const SignedInOnly = ({title, children}: SignedInOnlyProps): ReactNode => {
  const user = useUser();
  const isExpired = useAppSelector(state => state.session.isExpired);
  if (user) return children(user);
  return (
    <Screen>
      <ScreenHeader title={title} />
      {isExpired && <SignedOutState />}
    </Screen>
  );
};
