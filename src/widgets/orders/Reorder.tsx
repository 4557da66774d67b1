import {isOpenStatus} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {bindUnits} from '../../features/catalogue/productWords';
import {describeError, describeProblem} from '../../features/localisation/describeError';
import {useFormat} from '../../features/localisation/useFormat';
import {openTab} from '../../features/navigation/navigationRef';
import {useReorder} from '../../features/orders/useReorder';
import {showToast} from '../../features/toasts/toasts';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Sheet} from '../../shared/ui/Sheet';
import {ProductPicture} from '../product/ProductPicture';

export const Reorder = ({order}: {order: Order}): ReactNode => {
  const {t} = useTranslation('orders', {keyPrefix: 'reorder'});
  const {money} = useFormat();
  const {mutate, reset, isPending, data: changes = []} = useReorder(order);

  const viewCart = (): void => {
    reset();
    openTab('Cart');
  };
  const reorder = (): void =>
    mutate(undefined, {
      onSuccess: found => {
        if (found.length > 0) return;
        viewCart();
        showToast({tone: 'success', text: t('done')});
      },
      onError: error => showToast({tone: 'error', text: describeError(error)}),
    });

  return (
    <>
      <Button
        variant={isOpenStatus(order.status) ? 'secondary' : 'primary'}
        icon={Repeat}
        label={t('action')}
        loading={isPending}
        onPress={reorder}
      />
      <Sheet
        visible={changes.length > 0}
        title={t('title')}
        onClose={reset}
        footer={<Button label={t('viewCart')} onPress={viewCart} />}>
        <AppText color="secondary">{t('text')}</AppText>
        {changes.map(({line, shortage, newPriceCents}) => (
          <View key={line.productId} style={styles.change}>
            <ProductPicture product={line} size={48} />
            <View style={styles.words}>
              <AppText weight="semibold">{bindUnits(line.name)}</AppText>
              {shortage && (
                <AppText variant="meta" color="error">
                  {describeProblem(shortage)}
                </AppText>
              )}
              {newPriceCents !== null && (
                <AppText
                  variant="meta"
                  color={newPriceCents > line.unitPriceCents ? 'warning' : 'success'}>
                  {t('price', {from: money(line.unitPriceCents), to: money(newPriceCents)})}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  change: {flexDirection: 'row', alignItems: 'center', gap: space.gutter},
  words: {flex: 1},
});
