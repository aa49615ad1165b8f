import {isZeroRatedClient} from '@kaambahi/domain/clients';
import {getUnallocatedValue} from '@kaambahi/domain/ledger/form';
import {formatMoney, isPositive} from '@kaambahi/domain/money';
import {ON_ACCOUNT_KINDS} from '@kaambahi/domain/schemas/receipts';
import {Section, SegmentedField} from '~components';
import {useFormContext} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {AdvanceFields} from './AdvanceFields';

/** Asks what the money that no invoice takes is. Nothing is preselected, because the answer decides its GST. */
export const OnAccountSection = ({client}) => {
  const {t} = useTranslation();
  const {gstin} = useOrganisation();
  const {values} = useFormContext();
  const cash = getUnallocatedValue(values);
  const {kind} = values.onAccount;

  return isPositive(cash) ? (
    <Section
      title={t('receipts.onAccountAmount', {
        amount: formatMoney(cash, client.currency),
      })}>
      <SegmentedField
        name="onAccount.kind"
        label={t('receipts.kinds.question')}
        hint={t(`receipts.kinds.${kind || 'unchosen'}.hint`, {
          context: gstin && !isZeroRatedClient(client) ? undefined : 'untaxed',
        })}
        options={ON_ACCOUNT_KINDS.map(value => ({
          value,
          label: t(`receipts.kinds.${value}.label`),
        }))}
      />
      {kind === 'advance' && <AdvanceFields cash={cash} client={client} />}
    </Section>
  ) : null;
};
