import {Button, Stack, Typography} from '@mui/material';
import type {AuditEntry} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useInfiniteGetList} from 'react-admin';
import {isMessageKey, type MessageKey} from '../i18n/messages';
import {useFormat} from '../i18n/useFormat';
import {useText} from '../i18n/useText';
import {joinFacts, Lines} from '../ui/Lines';
import {Loaded} from '../ui/Loaded';
import {Timeline} from '../ui/Timeline';
import {Changes} from './Changes';

export const actionKey = ({action}: AuditEntry): MessageKey => {
  const key = `history.actions.${action}`;
  return isMessageKey(key) ? key : 'history.actions.update';
};

export const ChangeHistory = (filter: {subject: string; subjectId?: string}): ReactNode => {
  const t = useText();
  const format = useFormat();
  const history = useInfiniteGetList<AuditEntry>('audit', {
    filter,
    pagination: {page: 1, perPage: 5},
  });
  return (
    <Loaded query={{...history, data: history.data?.pages.flatMap(page => page.data)}}>
      {entries =>
        entries.length === 0 ? (
          <Typography color="textSecondary">{t('audit.empty')}</Typography>
        ) : (
          <Stack sx={{gap: 1}}>
            <Timeline>
              {entries.map(entry => (
                <li key={entry.id}>
                  <Lines
                    main={joinFacts(t(actionKey(entry)), format.dayAndTime(entry.at))}
                    detail={entry.operatorEmail}
                  />
                  <Changes {...entry} />
                </li>
              ))}
            </Timeline>
            {history.hasNextPage && (
              <Button
                size="small"
                loading={history.isFetchingNextPage}
                onClick={() => history.fetchNextPage()}>
                {t('history.earlier')}
              </Button>
            )}
          </Stack>
        )
      }
    </Loaded>
  );
};
