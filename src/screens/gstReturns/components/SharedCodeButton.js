import {parseReportableCode} from '@kaambahi/domain/gst/hsnCodes';
import _ from 'lodash';
import {useRef} from 'react';
import {Button} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCodeDialog} from '~hooks/gstReturns/useCodePrompt';
import {useGstReturnActions} from '~hooks/gstReturns/useGstReturns';

/** Supplies one code for every listed line of a problem's `documents`. */
export const SharedCodeButton = ({documents}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const openCodeDialog = useCodeDialog();
  const {supplyCodes} = useGstReturnActions();
  const unsentTextRef = useRef('');
  const count = _.sumBy(documents, 'lineNumbers.length');

  async function promptAndSupply() {
    const text = await openCodeDialog({
      title: t('gstReturns.codes.shared', {count}),
      message: t('gstReturns.codes.scope'),
      initialValue: unsentTextRef.current,
    });
    if (text) {
      unsentTextRef.current = text;
      const hsnSac = parseReportableCode(text);
      await supplyCodes(
        documents.map(({id, lineNumbers, lineCodes}) => ({
          documentId: id,
          lineNumbers,
          hsnSac,
          expectedCodes: lineCodes,
        })),
      );
      unsentTextRef.current = '';
      dialogs.showToast({message: t('gstReturns.codes.saved')});
    }
  }

  return (
    count > 1 && (
      <Button
        variant="secondary"
        label={t('gstReturns.codes.shared', {count})}
        onPress={promptAndSupply}
      />
    )
  );
};
