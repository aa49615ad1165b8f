import {formatRupees} from '@kaambahi/domain/money';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';

const TotalNotice = ({totalCheck, hasRefusals}) => {
  const {t} = useTranslation();
  const values = {
    row: totalCheck.row,
    fileTotal: formatRupees(totalCheck.fileTotal),
    readTotal: formatRupees(totalCheck.readTotal),
  };

  return totalCheck.isMatch ? (
    <Notice tone="success" message={t('imports.total.matches', values)} />
  ) : (
    <Notice
      tone="warning"
      title={t('imports.total.differs')}
      message={t(
        `imports.total.${hasRefusals ? 'detailWithRefusals' : 'detail'}`,
        values,
      )}
    />
  );
};

/** Shows whether the file's own total, and its other sheets, are accounted for. */
export const FileChecks = ({report: {totalCheck, refused, layout}}) => {
  const {t} = useTranslation();
  const {similarSheetNames, sheetNames, sheet} = layout;

  return (
    <>
      {totalCheck ? (
        <TotalNotice totalCheck={totalCheck} hasRefusals={refused > 0} />
      ) : null}
      {similarSheetNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('imports.file.similarSheets', {
            sheet: sheetNames[sheet],
            other: similarSheetNames[0],
            count: similarSheetNames.length,
          })}
        />
      )}
    </>
  );
};
