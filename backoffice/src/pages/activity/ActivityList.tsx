import type {AuditEntry} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {
  DataTable,
  RecordContextProvider,
  useGetRecordRepresentation,
  useReference,
} from 'react-admin';
import {useBranches} from '../../api/queries';
import {actionKey} from '../../history/ChangeHistory';
import {Changes} from '../../history/Changes';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {type Section, SECTION_ICONS} from '../../layout/sections';
import {ChoiceFilter, SearchFilter} from '../../lists/filters';
import {ListPage} from '../../lists/ListPage';
import {Table} from '../../lists/Table';
import type {Hue} from '../../theme/tokens';
import {IconBadge} from '../../ui/IconBadge';
import {joinFacts, Lines} from '../../ui/Lines';
import {Row} from '../../ui/Row';

const Column = DataTable.Col<AuditEntry>;

const SUBJECTS = [
  'products',
  'stock',
  'offers',
  'coupons',
  'reward-rules',
  'orders',
  'branches',
  'zones',
  'slots',
  'postcodes',
  'settings',
] as const;

const ACTION_HUES: Record<string, Hue> = {create: 'green', update: 'blue', delete: 'red'};

const ChangedRecord = ({entry}: {entry: AuditEntry}): ReactNode => {
  // A stock row is named by its product and its branch.
  const [id = '', branchId] = entry.subjectId?.split(':') ?? [];
  const reference = entry.subject === 'stock' ? 'products' : entry.subject;
  const {referenceRecord: record} = useReference({reference, id, options: {enabled: id !== ''}});
  const nameOf = useGetRecordRepresentation(reference);
  const branch = useBranches().find(candidate => candidate.id === branchId);
  const to = {orders: `/orders/${id}/show`, slots: '/slots'}[reference] ?? `/${reference}/${id}`;
  return (
    <RecordContextProvider value={record}>
      {record && <Lines main={joinFacts(String(nameOf(record)), branch?.name)} to={to} />}
      <Changes {...entry} />
    </RecordContextProvider>
  );
};

export const ActivityList = (): ReactNode => {
  const t = useText();
  const format = useFormat();
  const subjects = SUBJECTS.map(id => ({id, name: t(`${id}.title`)}));
  const filters = (
    <>
      <SearchFilter label="audit.search" />
      <ChoiceFilter
        name="subject"
        label={t('fields.subject')}
        none={t('audit.anySubject')}
        choices={subjects}
      />
    </>
  );
  return (
    <ListPage filters={filters}>
      <Table rowClick={false} hover={false}>
        <Column
          source="at"
          render={entry => (
            <Lines noWrap main={format.dayAndTime(entry.at)} detail={entry.operatorEmail} />
          )}
        />
        <Column
          source="subject"
          render={entry => (
            <Row gap={1.5}>
              <IconBadge
                icon={SECTION_ICONS[entry.subject as Section] ?? SECTION_ICONS.imports}
                hue={ACTION_HUES[entry.action] ?? 'violet'}
                size={40}
              />
              <Lines
                main={subjects.find(({id}) => id === entry.subject)?.name}
                detail={t(actionKey(entry))}
              />
            </Row>
          )}
        />
        <Column source="changes" disableSort render={entry => <ChangedRecord entry={entry} />} />
      </Table>
    </ListPage>
  );
};
