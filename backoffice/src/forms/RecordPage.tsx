import type {ReactNode} from 'react';
import {
  type RaRecord,
  RecordContextProvider,
  useCreateController,
  useEditController,
  useGetRecordRepresentation,
} from 'react-admin';
import {useLocation, useParams} from 'react-router-dom';
import type {z} from 'zod';
import {ChangeHistory} from '../history/ChangeHistory';
import {useText} from '../i18n/useText';
import type {FormSection} from '../layout/sections';
import {Loaded} from '../ui/Loaded';
import {Columns, Page} from '../ui/Page';
import {Panel} from '../ui/Panel';
import {SaveBar} from './FormParts';
import {SchemaForm} from './SchemaForm';

type RecordPageProps<Schema extends z.ZodObject = z.ZodObject> = {
  schema: Schema;
  /** What a new record starts with. */
  defaults?: object;
  /** For a new record whose form is not shaped like its request. */
  toBody?(values: z.output<Schema>): object;
  afterCreate?: 'list' | 'edit';
  /** These two show only once the record exists. */
  aside?: ReactNode;
  removal?: ReactNode;
  children: ReactNode;
};

const NewRecord = ({
  schema,
  defaults,
  toBody,
  afterCreate = 'list',
  children,
}: RecordPageProps): ReactNode => {
  const t = useText();
  const {resource, save} = useCreateController({redirect: afterCreate, transform: toBody});
  return (
    <Page
      title={t(`${resource as FormSection}.create`)}
      subtitle={t(`${resource as FormSection}.title`)}
      backTo={`/${resource}`}>
      <Columns aside={null}>
        <SchemaForm
          schema={schema}
          defaultValues={defaults}
          onSubmit={body => save!(body)}
          warnWhenUnsavedChanges>
          {children}
          <SaveBar cancelTo={`/${resource}`} />
        </SchemaForm>
      </Columns>
    </Page>
  );
};

const SavedRecord = ({schema, aside, removal, children}: RecordPageProps): ReactNode => {
  const t = useText();
  const {resource, record, error, refetch, save} = useEditController<RaRecord<string>>({
    mutationMode: 'pessimistic',
    queryOptions: {onError: () => {}},
  });
  const nameOf = useGetRecordRepresentation(resource);
  const section = t(`${resource as FormSection}.title`);
  return (
    <Page
      title={record ? String(nameOf(record)) : section}
      subtitle={record && section}
      backTo={`/${resource}`}>
      <Loaded query={{data: record, error, refetch}}>
        {({id}) => (
          <RecordContextProvider value={record}>
            <Columns
              aside={
                <>
                  {aside}
                  <Panel title={t('history.title')}>
                    <ChangeHistory subject={resource} subjectId={id} />
                  </Panel>
                </>
              }>
              <SchemaForm
                schema={schema.required()}
                onSubmit={body => save!(body)}
                warnWhenUnsavedChanges>
                {children}
                <SaveBar cancelTo={`/${resource}`}>{removal}</SaveBar>
              </SchemaForm>
            </Columns>
          </RecordContextProvider>
        )}
      </Loaded>
    </Page>
  );
};

/** The page that creates a record or, given an id in its address, edits one. */
export const RecordPage = <Schema extends z.ZodObject>(
  props: RecordPageProps<Schema>,
): ReactNode => (useParams().id ? <SavedRecord {...props} /> : <NewRecord {...props} />);

/** The filters of the list from which this form was opened. */
export const useListFilters = (): Record<string, string | undefined> =>
  useLocation().state?.filterValues ?? {};
