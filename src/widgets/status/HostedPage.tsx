import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useDevice} from '../../shared/native/DeviceContext';
import type {WebPageProps} from '../../shared/native/deviceServices';
import {createStyles} from '../../shared/theme/createStyles';
import {useBottomInset} from '../../shared/ui/useBottomInset';

type HostedPageProps = Omit<WebPageProps, 'onLoad' | 'onError' | 'style'> & {
  /** Stays above the page for as long as there is one. */
  note: ReactNode;
  skeleton: ReactNode;
  renderFailure: (retry: () => void) => ReactNode;
};

/**
 * Someone else's web page inside the app, with its loading and failed states.
 * Its parent view must be the Screen: the keyboard overlap is measured relative to it.
 */
export const HostedPage = ({
  note,
  skeleton,
  renderFailure,
  ...page
}: HostedPageProps): ReactNode => {
  const styles = useStyles();
  const {WebPage} = useDevice();
  const marginBottom = useBottomInset();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  if (state === 'failed') return renderFailure(() => setState('loading'));
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, {marginBottom}]}>
      {note}
      <View style={styles.fill}>
        <WebPage
          {...page}
          onLoad={() => setState(current => (current === 'loading' ? 'shown' : current))}
          onError={() => setState('failed')}
        />
        {state === 'loading' && <View style={styles.cover}>{skeleton}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
