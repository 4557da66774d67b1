import type {OrdersParams} from '../../features/navigation/params/orders';
import type {Screens} from '../../features/navigation/routes';
import {CardPaymentScreen} from '../../screens/checkout/CardPaymentScreen';
import {CheckoutScreen} from '../../screens/checkout/CheckoutScreen';
import {OrderScreen} from '../../screens/orders/OrderScreen';
import {OrdersScreen} from '../../screens/orders/OrdersScreen';

export const ordersScreens: Screens<OrdersParams> = {
  Checkout: CheckoutScreen,
  CardPayment: CardPaymentScreen,
  Orders: OrdersScreen,
  Order: OrderScreen,
};
