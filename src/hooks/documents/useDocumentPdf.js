import {omitUnprintedFields} from '@kaambahi/domain/print/printedContent';
import _ from 'lodash';
import {useCallback, useState} from 'react';
import {useDevice} from '~context/DeviceContext';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {documentPdfActions} from '~redux/actions/documentPdfActions';
import {useActions} from '../data/useActions';
import {useRequest} from '../data/useRequest';
import {useStableValue} from '../data/useStableValue';
import {useRecordShare} from './useRecordShare';

const NO_RESOURCES = [];

/** Renders `document`, and again when it changes. `pdf` is undefined meanwhile. */
export function useDocumentPdf(document) {
  const {renderPdf} = useActions(documentPdfActions);
  const source = useStableValue(document && omitUnprintedFields(document));
  const [renderedPdfs] = useState(() => new WeakMap());
  const load = useCallback(async () => {
    if (source && !renderedPdfs.has(source)) {
      renderedPdfs.set(source, await renderPdf(source));
    }
  }, [renderPdf, renderedPdfs, source]);
  const request = useRequest(load, NO_RESOURCES);
  const pdf = renderedPdfs.get(source);

  return {pdf, request: {...request, hasData: pdf !== undefined}};
}

/** Returns a function that shares a document. Pass `renderedPdf` to skip rendering. */
export function useShareDocument() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {files, share} = useDevice();
  const {renderPdf, uploadPdf} = useActions(documentPdfActions);
  const recordShare = useRecordShare();

  const confirmMissingImage = name =>
    dialogs.confirm({
      title: t(`documents.pdf.missing.${name}.title`),
      message: t(`documents.pdf.missing.${name}.message`),
      confirmLabel: t('documents.pdf.missing.confirm'),
    });

  return async function shareDocument(document, renderedPdf) {
    const {missingImage, ...pdf} = renderedPdf ?? (await renderPdf(document));
    if (missingImage && !(await confirmMissingImage(missingImage))) {
      return;
    }
    const file = await files.writeFile(pdf);
    if (!document.pdfUrl && !document.isProforma && !missingImage) {
      // Not awaited: the local file is shared, and the next share repeats a failed upload.
      uploadPdf(document, file).catch(_.noop);
    }
    if (await share.shareFile(file, {title: document.number ?? file.name})) {
      recordShare(document);
    }
  };
}
