import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useBankLine} from '~hooks/bankLines/useBankLines';
import {DepositPage} from './components/DepositPage';

/** Params: `{id}`. */
export const DepositScreen = ({route}) => {
  const {t} = useTranslation();
  const {record: line, request} = useBankLine(route.params.id);
  const pageProps = {title: t('bankLines.deposit'), request};

  return line ? (
    <DepositPage line={line} {...pageProps} />
  ) : (
    <Page {...pageProps} />
  );
};
