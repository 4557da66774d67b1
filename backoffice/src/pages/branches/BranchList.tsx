import {Box} from '@mui/material';
import type {AdminBranch} from '@patli/domain/api';
import {Store, Warehouse} from 'lucide-react';
import type {ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {describeHours} from '../../i18n/describeHours';
import {useText} from '../../i18n/useText';
import {ActiveFilter, SearchFilter} from '../../lists/filters';
import {ListPage} from '../../lists/ListPage';
import {Table} from '../../lists/Table';
import {IconBadge} from '../../ui/IconBadge';
import {Lines} from '../../ui/Lines';
import {Row} from '../../ui/Row';
import {ActiveTag, Tag} from '../../ui/Tag';

const Column = DataTable.Col<AdminBranch>;

export const BranchList = (): ReactNode => {
  const t = useText();
  return (
    <ListPage
      filters={
        <>
          <SearchFilter label="branches.search" />
          <ActiveFilter />
        </>
      }>
      <Table>
        <Column
          source="name"
          render={({id, name, address, isFulfilmentCentre}) => (
            <Row gap={1.5}>
              {isFulfilmentCentre ? (
                <IconBadge icon={Warehouse} hue="violet" />
              ) : (
                <IconBadge icon={Store} hue="teal" />
              )}
              <Lines main={name} detail={address} to={`/branches/${id}`} />
            </Row>
          )}
        />
        <Column
          source="hours"
          disableSort
          render={({hours}) => (
            <Box sx={{whiteSpace: 'pre'}}>{describeHours(hours, t).join('\n')}</Box>
          )}
        />
        <Column
          source="slotCapacity"
          align="right"
          render={branch =>
            branch.isFulfilmentCentre ? (
              <Tag tone="club">{t('choices.mode.national')}</Tag>
            ) : (
              branch.slotCapacity
            )
          }
        />
        <Column
          source="active"
          label="fields.status"
          render={({active}) => <ActiveTag active={active} gender="feminine" />}
        />
      </Table>
    </ListPage>
  );
};
