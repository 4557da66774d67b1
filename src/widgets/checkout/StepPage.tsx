import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import type {Action} from '../../shared/ui/TextButton';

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
    <ScreenScroll contentContainerStyle={styles.page}>{children}</ScreenScroll>
    <ScreenFooter>
      {notice}
      <Button {...button} detail={useFormat().money(totalCents)} />
    </ScreenFooter>
  </>
);

const styles = StyleSheet.create({page: {paddingTop: space.sm}});
