import {Box, Button, Card, Pagination, Typography} from '@mui/material';
import {Plus, SearchX} from 'lucide-react';
import type {ReactNode} from 'react';
import {ListBase, type SortPayload, useListContext, useResourceDefinition} from 'react-admin';
import {Link} from 'react-router-dom';
import type {Query} from '../api/http';
import {useFormat} from '../i18n/useFormat';
import {useText} from '../i18n/useText';
import {type FormSection, type ListSection, SECTION_ICONS} from '../layout/sections';
import {EmptyState} from '../ui/EmptyState';
import {Loaded} from '../ui/Loaded';
import {Page} from '../ui/Page';
import {Row} from '../ui/Row';

type ListPageProps = {
  filters?: ReactNode;
  /** Filters that the page starts with, and that "Clear filters" leaves alone. */
  scope?: Query;
  branchId?: string;
  sort?: SortPayload;
  refetchInterval?: number;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

const PER_PAGE = 25;

/** Hands the list's filters to the form, which starts from the week or branch in view. */
const CreateButton = (): ReactNode => {
  const t = useText();
  const {resource, filterValues} = useListContext();
  return (
    <Button
      component={Link}
      to={`/${resource}/create`}
      state={{filterValues}}
      variant="contained"
      startIcon={<Plus />}>
      {t(`${resource as FormSection}.create`)}
    </Button>
  );
};

const NoRows = ({scope = {}}: Pick<ListPageProps, 'scope'>): ReactNode => {
  const t = useText();
  const {resource, filterValues, setFilters} = useListContext();
  const section = resource as ListSection;
  const kept = Object.entries(filterValues).filter(([name]) => name in scope);
  return Object.keys(filterValues).every(name => name in scope || name === 'branchId') ? (
    <EmptyState
      icon={SECTION_ICONS[section]}
      title={t(`${section}.empty`)}
      text={t(`${section}.emptyText`)}
    />
  ) : (
    <EmptyState icon={SearchX} hue="blue" title={t('list.noMatch')} text={t('list.noMatchText')}>
      <Button
        variant="outlined"
        onClick={() => setFilters({...scope, ...Object.fromEntries(kept)})}>
        {t('list.clear')}
      </Button>
    </EmptyState>
  );
};

const Rows = ({scope, children}: Pick<ListPageProps, 'scope' | 'children'>): ReactNode => {
  const t = useText();
  const {number} = useFormat();
  const list = useListContext();
  const {page, perPage, setPage, total = 0} = list;
  return (
    <Loaded query={list}>
      {rows =>
        rows.length === 0 ? (
          <NoRows scope={scope} />
        ) : (
          <>
            <Box sx={{overflowX: 'auto'}}>{children}</Box>
            <Row spread wrap sx={{px: 2.5, py: 1.5}}>
              <Typography variant="body2" color="textSecondary">
                {t('list.range', {
                  first: number((page - 1) * perPage + 1),
                  last: number(Math.min(page * perPage, total)),
                  total: number(total),
                })}
              </Typography>
              {total > perPage && (
                <Pagination
                  aria-label={t('list.pages')}
                  page={page}
                  count={Math.ceil(total / perPage)}
                  onChange={(_event, next) => {
                    setPage(next);
                    window.scrollTo(0, 0);
                  }}
                  getItemAriaLabel={(type, target) =>
                    t(type === 'next' || type === 'previous' ? `list.${type}` : 'list.page', {
                      page: target ?? page,
                    })
                  }
                />
              )}
            </Row>
          </>
        )
      }
    </Loaded>
  );
};

export const ListPage = ({
  filters,
  scope,
  branchId,
  sort,
  refetchInterval,
  actions,
  footer,
  children,
}: ListPageProps): ReactNode => {
  const t = useText();
  const {name, hasCreate} = useResourceDefinition();
  const section = name as ListSection;
  return (
    // A failure shows in place of the rows, so it needs no toast.
    <ListBase
      perPage={PER_PAGE}
      sort={sort}
      filterDefaultValues={{...scope, ...(branchId && {branchId})}}
      queryOptions={{refetchInterval, onError: () => {}}}>
      <Page
        title={t(`${section}.title`)}
        subtitle={t(`${section}.about`)}
        actions={
          <>
            {actions}
            {hasCreate && <CreateButton />}
          </>
        }>
        <Row wrap>{filters}</Row>
        <Card sx={{overflow: 'clip'}}>
          <Rows scope={scope}>{children}</Rows>
        </Card>
        {footer}
      </Page>
    </ListBase>
  );
};
