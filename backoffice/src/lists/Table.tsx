import type {ReactNode} from 'react';
import {DataTable, type DataTableProps, type RaRecord} from 'react-admin';

/** Hides a secondary column on a tablet. */
export const desktopOnlySx = {display: {xs: 'none', md: 'table-cell'}};

export const Table = <Row extends RaRecord>(props: DataTableProps<Row>): ReactNode => (
  <DataTable bulkActionButtons={false} {...props} />
);
