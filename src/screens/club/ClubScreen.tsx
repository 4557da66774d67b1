import type {ReactNode} from 'react';
import {useUser} from '../../features/session/useUser';
import {Screen} from '../../shared/ui/Screen';
import {Invitation} from '../../widgets/club/Invitation';
import {MemberHome} from '../../widgets/club/MemberHome';

export const ClubScreen = (): ReactNode => {
  const user = useUser();
  return (
    <Screen darkTop>
      {user?.memberSince ? (
        <MemberHome name={user.name} since={user.memberSince} />
      ) : (
        <Invitation />
      )}
    </Screen>
  );
};
