export type OrdersParams = {
  Checkout: undefined;
  CardPayment: {orderId: string};
  Orders: undefined;
  Order: {orderId: string};
};
