import {isPostcode} from '@patli/domain';
import type {AdminZone} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {useText} from '../../i18n/useText';
import {BranchFilter, SearchFilter} from '../../lists/filters';
import {ListPage} from '../../lists/ListPage';
import {Table} from '../../lists/Table';
import {Lines} from '../../ui/Lines';
import {Tag} from '../../ui/Tag';
import {SheetActions} from '../imports/SheetActions';
import {MODE_ICONS} from '../orders/OrderTags';

const Column = DataTable.Col<AdminZone>;

export const ZoneList = (): ReactNode => {
  const t = useText();
  const reach = ({id, postcode}: AdminZone): ReactNode => (
    <Lines
      main={postcode}
      detail={
        !isPostcode(postcode) &&
        t('zones.range', {first: postcode.padEnd(5, '0'), last: postcode.padEnd(5, '9')})
      }
      to={`/zones/${id}`}
    />
  );
  return (
    <ListPage
      filters={
        <>
          <SearchFilter label="zones.search" />
          <BranchFilter />
        </>
      }
      actions={<SheetActions kind="zones" />}>
      <Table>
        <Column source="postcode" render={reach} />
        <Column
          source="zoneType"
          render={({zoneType}) => (
            <Tag tone={zoneType === 'express' ? 'info' : 'club'} icon={MODE_ICONS[zoneType]}>
              {t(`choices.zoneType.${zoneType}`)}
            </Tag>
          )}
        />
        <Column
          source="branchName"
          render={zone => zone.branchName ?? t('fields.isFulfilmentCentre')}
        />
      </Table>
    </ListPage>
  );
};
