import type {Product} from '@patli/domain/api';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {withoutStock} from '../catalogue/withoutStock';
import {usePostcode} from '../destination/useDestination';
import {api} from './http/client';
import {queryClient} from './http/queryClient';

const tappedKey = (id: string): string[] => ['tappedProduct', id];

/** Starts from the card that was tapped, and asks the server at once. */
export const useProduct = (id: string): UseQueryResult<Product> => {
  const postcode = usePostcode();
  const [openedWith] = useState(postcode);
  return useQuery({
    queryKey: ['product', id, postcode],
    queryFn: ({signal}) => api.get<Product>(`/products/${id}`, {params: {postcode}, signal}),
    initialData: () => {
      const tapped = queryClient.getQueryData<Product>(tappedKey(id));
      return tapped && postcode !== openedWith ? withoutStock(tapped) : tapped;
    },
    staleTime: 0,
    meta: {persist: true},
  });
};

export const useOpenProduct = (): ((product: Product) => void) => {
  const navigation = useNavigation();
  return product => {
    // The second of two quick taps.
    if (!navigation.isFocused()) return;
    queryClient.removeQueries({queryKey: ['product', product.id], type: 'inactive'});
    queryClient.setQueryData(tappedKey(product.id), product);
    navigation.dispatch(StackActions.push('Product', {productId: product.id}));
  };
};
