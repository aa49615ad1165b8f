import _ from 'lodash';
import {useCallback, useState} from 'react';
import {useDevice} from '~context/DeviceContext';
import {documentPdfActions} from '~redux/actions/documentPdfActions';
import {useActions} from '../data/useActions';
import {useRequest} from '../data/useRequest';
import {useStableValue} from '../data/useStableValue';

const NO_RESOURCES = [];

/** Renders `document`, and again when it changes. `pdf` is undefined meanwhile. */
export function useDocumentPdf(document) {
  const {renderPdf} = useActions(documentPdfActions);
  const source = useStableValue(document && _.omit(document, 'pdfUrl'));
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

/** Returns a function that shares a document. Pass its `pdf` if that is already rendered. */
export function useShareDocument() {
  const {files, share} = useDevice();
  const {renderPdf, uploadPdf} = useActions(documentPdfActions);

  return async function shareDocument(document, pdf) {
    const file = await files.writeFile(pdf ?? (await renderPdf(document)));
    if (!document.pdfUrl) {
      // Not awaited: the local file is shared, and the next share repeats a failed upload.
      uploadPdf(document, file).catch(_.noop);
    }
    await share.shareFile(file, {title: document.number ?? file.name});
  };
}
