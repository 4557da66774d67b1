import type {ReactNode} from 'react';
import {useFormat} from '../../features/localisation/useFormat';
import {Button} from '../../shared/ui/Button';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import type {Action} from '../../shared/ui/TextButton';
import {DoubleTapGuard} from './DoubleTapGuard';

export type StepAction = Action & {totalCents: number; loading?: boolean; disabled?: boolean};

type StepPageProps = {
  next: StepAction;
  /** Shown right above the button, where it cannot be missed. */
  notice?: ReactNode;
  children: ReactNode;
};

export const StepPage = ({
  next: {totalCents, ...button},
  notice,
  children,
}: StepPageProps): ReactNode => (
  <>
    <ScreenScroll>{children}</ScreenScroll>
    <ScreenFooter>
      {notice}
      <Button {...button} detail={useFormat().money(totalCents)} />
      <DoubleTapGuard />
    </ScreenFooter>
  </>
);
