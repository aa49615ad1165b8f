import {formatRupees} from '@kaambahi/domain/money';
import {BANK_LINE_STATUSES} from '@kaambahi/domain/schemas/bankLines';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {
  useBankLineCounts,
  useBankLineList,
} from '~hooks/bankLines/useBankLines';
import {DepositRow} from './components/DepositRow';

export const DepositsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('open');
  const list = useBankLineList({status, q: query});
  const counts = useBankLineCounts();
  const hasHistory = counts?.confirmed > 0 || counts?.ignored > 0;
  const openImport = () => navigation.navigate('StatementImport');

  return (
    <ListPage
      title={t('bankLines.title')}
      subtitle={
        counts?.open > 0
          ? t('bankLines.waitingAmount', {
              amount: formatRupees(counts.openAmount),
            })
          : t('bankLines.subtitle')
      }
      onCreate={openImport}
      createLabel={t('bankLines.import.title')}
      list={list}
      renderRow={line => <DepositRow line={line} />}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('bankLines.search'),
      }}
      filter={{
        options: BANK_LINE_STATUSES.map(value => ({
          value,
          label: t(`bankLines.statuses.${value}`),
          count: counts?.[value],
        })),
        value: status,
        onChange: setStatus,
      }}
      empty={{
        icon: hasHistory ? CircleCheck : Landmark,
        message: t(hasHistory ? 'bankLines.allDone' : 'bankLines.empty'),
        action: {label: t('bankLines.import.start'), onPress: openImport},
      }}
    />
  );
};
