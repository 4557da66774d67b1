import {useListContext} from 'react-admin';
import type {Query} from '../api/http';

type Filter = {value: string | undefined; onChange: (value: string | undefined) => void};

/** One of the list's filters, as the props of a control. */
export const useFilter = (name: string): Filter => {
  const {filterValues, setFilters} = useListContext();
  return {
    value: filterValues[name],
    onChange: value => setFilters({...filterValues, [name]: value}),
  };
};

export const filteredList = (resource: string, filter: Query): string =>
  `/${resource}?${new URLSearchParams({filter: JSON.stringify(filter)})}`;
