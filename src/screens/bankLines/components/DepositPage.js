import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, Notice, Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useBankLineActions} from '~hooks/bankLines/useBankLines';
import {DepositSummary} from './DepositSummary';
import {LinkedReceipts} from './LinkedReceipts';
import {OtherActions} from './OtherActions';
import {SuggestionButtons} from './SuggestionButtons';
import {getSuggestionKey, SuggestionList} from './SuggestionList';

export const DepositPage = ({line, ...pageProps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {restoreLine} = useBankLineActions();
  const [selectedKey, setSelectedKey] = useState(null);
  const {id, status, suggestions} = line;
  // A guess is never preselected, and a choice that a refresh removes is not replaced.
  const selected = suggestions.find(suggestion =>
    selectedKey
      ? getSuggestionKey(suggestion) === selectedKey
      : suggestion.isCertain || suggestion.isSameTransfer,
  );

  const footers = {
    open: suggestions.some(({kind}) => kind !== 'repeated') && (
      <SuggestionButtons
        line={line}
        suggestion={selected}
        onConfirmed={navigation.goBack}
      />
    ),
    ignored: (
      <Button label={t('bankLines.restore')} onPress={() => restoreLine(id)} />
    ),
  };

  return (
    <Page {...pageProps} footer={footers[status]}>
      <DepositSummary line={line} />
      {line.receipts.length > 0 && <LinkedReceipts receipts={line.receipts} />}
      {suggestions.length > 0 && (
        <SuggestionList
          suggestions={suggestions}
          selected={selected}
          onSelect={setSelectedKey}
        />
      )}
      {status === 'open' && suggestions.length === 0 && (
        <Notice message={t('bankLines.noMatch')} />
      )}
      {status === 'open' && <OtherActions line={line} />}
    </Page>
  );
};
