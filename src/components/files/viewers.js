import {toBase64} from '@exodus/bytes/base64.js';
import FileX from 'lucide-react-native/icons/file-x';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '~context/DeviceContext';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {EmptyState} from '../content/EmptyState';
import {LoadingState} from '../frame/RequestState';

/** Shows `bytes` in a page of webviews/, which gives both platforms pinch zoom. */
const WebViewer = ({pageName, label, failureMessage, bytes}) => {
  const {WebFrame} = useDevice();
  const backgroundColor = useTheme().colors.background;
  const frameRef = useRef(null);
  // The type of the page's last message: ready, rendered or failed.
  const [status, setStatus] = useState(null);
  // The page reports `ready` again after the system restarts its process.
  const [readyCount, setReadyCount] = useState(0);

  useEffect(() => {
    if (readyCount > 0) {
      frameRef.current.postMessage({
        type: 'show',
        base64: toBase64(bytes),
        backgroundColor,
      });
    }
  }, [backgroundColor, bytes, readyCount]);

  function handleMessage({type}) {
    setStatus(type);
    if (type === 'ready') {
      setReadyCount(count => count + 1);
    }
  }

  return (
    <View style={styles.fill}>
      <WebFrame
        ref={frameRef}
        pageName={pageName}
        accessibilityLabel={label}
        onMessage={handleMessage}
        onLoadError={() => setStatus('failed')}
        style={styles.fill}
      />
      {status !== 'rendered' && (
        <View style={[StyleSheet.absoluteFill, {backgroundColor}]}>
          {status === 'failed' ? (
            <EmptyState icon={FileX} message={failureMessage} />
          ) : (
            <LoadingState />
          )}
        </View>
      )}
    </View>
  );
};

/** Draws the PDF in `bytes`, filling its parent. Use it in a Page with `isScrollable={false}`. */
export const PdfViewer = ({bytes}) => {
  const {t} = useTranslation();
  return (
    <WebViewer
      pageName="pdfViewer"
      label={t('documents.pdf.label')}
      failureMessage={t('documents.pdf.failed')}
      bytes={bytes}
    />
  );
};

export const ImageViewer = ({bytes}) => {
  const {t} = useTranslation();
  return (
    <WebViewer
      pageName="imageViewer"
      label={t('attachments.image.label')}
      failureMessage={t('attachments.image.failed')}
      bytes={bytes}
    />
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
