import {useTranslation} from '~context/TranslationContext';
import {DetailRow} from './DetailRow';

/** States the kind of supply of a document or a voucher, unless it is an ordinary one. */
export const SupplyRow = ({supply: {supplyType, taxOption}}) => {
  const {t} = useTranslation();

  return (
    <DetailRow
      label={t('supplies.gst')}
      value={
        taxOption &&
        t(`supplies.options.${taxOption}.name`, {context: supplyType})
      }
    />
  );
};
