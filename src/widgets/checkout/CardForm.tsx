import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ApiError} from '../../features/api/http/apiError';
import {resolveUrl} from '../../features/api/http/client';
import {useIsOnline} from '../../features/api/http/connection';
import {useSettings} from '../../features/api/settingsApi';
import {readCardFormMessage} from '../../features/checkout/cardFormMessage';
import {useLanguage} from '../../features/localisation/language';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Notice} from '../../shared/ui/Notice';
import {FailureState} from '../status/FailureState';
import {HostedPage} from '../status/HostedPage';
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
  const {isLargeText} = useTheme();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const settings = useSettings();

  const receive = (text: string): void => {
    const message = readCardFormMessage(text);
    if (message?.type === 'token') onToken(message.cardToken);
    if (message?.type === 'cancel') onCancel();
  };

  return (
    <QueryState query={settings} skeleton={<OptionsSkeleton />}>
      {({cardFormUrl}) =>
        cardFormUrl ? (
          <HostedPage
            url={resolveUrl(cardFormUrl, {language, amountCents})}
            title={t('card.title')}
            note={
              !isLargeText && (
                <Notice
                  tone="success"
                  icon={ShieldCheck}
                  text={t('card.private')}
                  style={styles.notice}
                />
              )
            }
            skeleton={<OptionsSkeleton />}
            renderFailure={retry => (
              <FailureState
                error={new ApiError(isOnline ? 'unavailable' : 'offline')}
                onRetry={retry}
              />
            )}
            onMessage={receive}
          />
        ) : (
          <FailureState error={new ApiError('card_unavailable')} onRetry={settings.refetch} />
        )
      }
    </QueryState>
  );
};

const styles = StyleSheet.create({notice: {marginHorizontal: space.md, marginBottom: space.sm}});
