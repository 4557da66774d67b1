import type {ReactNode} from 'react';
import {DataTable, type DataTableProps, type RaRecord} from 'react-admin';

export const Table = <Row extends RaRecord>(props: DataTableProps<Row>): ReactNode => (
  <DataTable bulkActionButtons={false} {...props} />
);
