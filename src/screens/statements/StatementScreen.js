import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share2 from 'lucide-react-native/icons/share-2';
import {Button, ListPage, SectionTitle} from '~components';
import {DateRangeControl} from '~components/dateRange/DateRangeControl';
import {useTranslation} from '~context/TranslationContext';
import {useShareStatement, useStatement} from '~hooks/statements/useStatement';
import {useClient} from '~hooks/clients/useClients';
import {useDateRange} from '~hooks/useDateRange';
import {StatementRow} from './components/StatementRow';
import {StatementSummary} from './components/StatementSummary';

const getEntryKey = ({kind, recordId, date}) => `${kind}:${recordId}:${date}`;

/** Params: `{clientId, range?}`. */
export const StatementScreen = ({route}) => {
  const {t} = useTranslation();
  const {clientId, range} = route.params;
  const {client} = useClient(clientId);
  const dateRange = useDateRange(range ?? 'thisYear');
  const {statement, request} = useStatement(clientId, dateRange.range);
  const shareStatement = useShareStatement();
  const entries = statement?.entries ?? [];

  return (
    <ListPage
      title={t('statements.title')}
      subtitle={client?.name}
      header={
        <>
          <DateRangeControl {...dateRange} />
          {statement && <StatementSummary statement={statement} />}
          {entries.length > 0 && (
            <SectionTitle title={t('statements.entries')} />
          )}
        </>
      }
      list={{records: entries, request}}
      renderRow={entry => (
        <StatementRow entry={entry} currency={statement.currency} />
      )}
      getKey={getEntryKey}
      empty={{icon: ScrollText, message: t('statements.empty')}}
      footer={
        <Button
          variant="main"
          icon={Share2}
          label={t('statements.share')}
          isDisabled={!statement}
          onPress={() => shareStatement(statement)}
        />
      }
    />
  );
};
