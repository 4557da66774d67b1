import {foldText, isPostcode, locatePostcode} from '@patli/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {AddressValues} from '../../features/addresses/addressValues';
import {usePostcodeInfo} from '../../features/api/zonesApi';
import type {ServerForm} from '../../features/forms/useServerForm';
import {createStyles} from '../../shared/theme/createStyles';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {FormField} from '../../shared/ui/FormField';
import {Notice} from '../../shared/ui/Notice';
import {DeliveryModeNotice} from './DeliveryMode';
import {SuggestionChips} from './SuggestionChips';

const MAX_SUGGESTIONS = 8;
const PROPER_NAME = {autoCapitalize: 'words', autoCorrect: false} as const;

/** The address form's first card: where the place is, starting from its postcode. */
export const PlaceCard = ({form}: {form: ServerForm<AddressValues>}): ReactNode => {
  const {t} = useTranslation('addresses', {keyPrefix: 'form'});
  const styles = useStyles();
  const {field, digitsField} = form;
  const {postcode, neighbourhood} = form.formik.values;

  const known = usePostcodeInfo(postcode).data?.neighbourhoods ?? [];
  const typed = foldText(neighbourhood);
  const suggestions =
    known.length > MAX_SUGGESTIONS
      ? known.filter(name => foldText(name).includes(typed)).slice(0, MAX_SUGGESTIONS)
      : known;

  return (
    <Card attached>
      <FormField
        {...digitsField('postcode', 5)}
        label={t('postcode')}
        hint={isPostcode(postcode) ? undefined : t('postcodeHint')}
        autoComplete="postal-code"
      />
      {isPostcode(postcode) && (
        <>
          <DeliveryModeNotice postcode={postcode} />
          {!locatePostcode(postcode) && (
            <Notice tone="warning" icon={TriangleAlert} text={t('postcodeUnknown')} />
          )}
        </>
      )}
      <FormField
        {...field('street')}
        {...PROPER_NAME}
        label={t('street')}
        autoComplete="address-line1"
      />
      {/* Numbers such as "12-B", "Mz 4 Lt 7" and "s/n" need the full keyboard. */}
      <View style={styles.pair}>
        <FormField {...field('extNo')} {...PROPER_NAME} label={t('extNo')} style={styles.half} />
        <FormField
          {...field('intNo')}
          {...PROPER_NAME}
          label={t('intNo')}
          placeholder={t('optional')}
          style={styles.half}
        />
      </View>
      <FormField
        {...field('neighbourhood')}
        {...PROPER_NAME}
        label={t('neighbourhood')}
        textContentType="sublocality"
      />
      {known.length > 1 && <SuggestionChips name="neighbourhood" options={suggestions} />}
      <FormField
        {...field('city')}
        {...PROPER_NAME}
        label={t('city')}
        autoComplete="postal-address-locality"
        textContentType="addressCity"
      />
      <FormField
        {...field('state')}
        {...PROPER_NAME}
        label={t('state')}
        autoComplete="postal-address-region"
        textContentType="addressState"
      />
    </Card>
  );
};

const useStyles = createStyles(({isLargeText}) => ({
  pair: {flexDirection: isLargeText ? 'column' : 'row', gap: space.gutter},
  half: isLargeText ? {} : {flex: 1},
}));
