import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import {TAX_FIELDS} from '@kaambahi/domain/imports/meanings';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** Says what was assumed about the amounts of a file of invoices. */
export const AmountNotices = ({layout: {mapping, headers}}) => {
  const {t} = useTranslation();
  const addsTax =
    mapping.total !== null && TAX_FIELDS.some(field => mapping[field] !== null);

  return (
    <>
      {mapping.balance === null && mapping.paid === null && (
        <Notice tone="warning" message={t('imports.receivables.noBalance')} />
      )}
      {addsTax && (
        <Notice
          message={t('imports.receivables.addsTax', {
            column: headers[mapping.total].name,
          })}
        />
      )}
    </>
  );
};

export const NumberingNotice = ({report: {newSeries, conflictingNumber}}) => {
  const {t} = useTranslation();
  const formatMessage = (key, values) =>
    preventNumberBreaks(t(`imports.numbering.${key}`, values));

  if (conflictingNumber) {
    return (
      <Notice
        tone="warning"
        message={formatMessage('conflict', {number: conflictingNumber})}
      />
    );
  }
  return newSeries ? (
    <Notice
      message={formatMessage(
        newSeries.oldPrefix ? 'otherPrefix' : 'otherPattern',
        newSeries,
      )}
    />
  ) : null;
};
