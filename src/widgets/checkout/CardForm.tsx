import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {ApiError} from '../../features/api/http/apiError';
import {resolveUrl} from '../../features/api/http/client';
import {useIsOnline} from '../../features/api/http/connection';
import {useSettings} from '../../features/api/settingsApi';
import {readCardFormMessage} from '../../features/checkout/cardFormMessage';
import {useLanguage} from '../../features/localisation/language';
import {useDevice} from '../../shared/native/DeviceContext';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {Notice} from '../../shared/ui/Notice';
import {useBottomInset} from '../../shared/ui/useBottomInset';
import {FailureState} from '../status/FailureState';
import {QueryState} from '../status/QueryState';
import {OptionsSkeleton} from './OptionsSkeleton';

type CardFormProps = {
  amountCents: number;
  onToken: (cardToken: string) => void;
  onCancel: () => void;
};

/** The processor's own page. Only a token ever comes out of it. */
export const CardForm = ({amountCents, onToken, onCancel}: CardFormProps): ReactNode => {
  const {t} = useTranslation('checkout');
  const styles = useStyles();
  const {WebPage} = useDevice();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const marginBottom = useBottomInset();
  const settings = useSettings();
  const [page, setPage] = useState<'loading' | 'shown' | 'failed'>('loading');

  const receive = (text: string): void => {
    const message = readCardFormMessage(text);
    if (message?.type === 'token') onToken(message.cardToken);
    if (message?.type === 'cancel') onCancel();
  };

  if (page === 'failed') {
    return (
      <FailureState
        error={new ApiError(isOnline ? 'unavailable' : 'offline')}
        onRetry={() => setPage('loading')}
      />
    );
  }
  return (
    <QueryState query={settings} skeleton={<OptionsSkeleton />}>
      {({cardFormUrl}) =>
        cardFormUrl ? (
          <KeyboardAvoidingView behavior="padding" style={[styles.fill, {marginBottom}]}>
            <Notice
              tone="success"
              icon={ShieldCheck}
              text={t('card.private')}
              style={styles.notice}
            />
            <View style={styles.fill}>
              <WebPage
                url={resolveUrl(cardFormUrl, {language, amountCents})}
                title={t('card.title')}
                onLoad={() => setPage(state => (state === 'loading' ? 'shown' : state))}
                onError={() => setPage('failed')}
                onMessage={receive}
              />
              {page === 'loading' && (
                <View style={styles.cover}>
                  <OptionsSkeleton />
                </View>
              )}
            </View>
          </KeyboardAvoidingView>
        ) : (
          <FailureState error={new ApiError('card_unavailable')} onRetry={settings.refetch} />
        )
      }
    </QueryState>
  );
};

const useStyles = createStyles(({colors}) => ({
  fill: {flex: 1},
  notice: {marginHorizontal: space.md},
  cover: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.surface,
  },
}));
