import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Notice} from '~components';
import {MAX_FONT_SCALE} from '~components/content/AppText';
import {useDevice} from '~context/DeviceContext';
import {useTranslation} from '~context/TranslationContext';

export const toPageColors = colors => ({
  background: colors.card,
  text: colors.text,
  placeholder: colors.textSecondary,
  link: colors.primary,
});

export const usePageFontScale = () =>
  Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

/** Hosts the page in webviews/richTextEditor. It takes WebFrame's props. */
export const RichTextFrame = frameProps => {
  const {t} = useTranslation();
  const {WebFrame} = useDevice();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return <Notice tone="danger" message={t('proposals.richText.failed')} />;
  }
  return (
    <WebFrame
      {...frameProps}
      pageName="richTextEditor"
      onLoadError={() => setHasFailed(true)}
    />
  );
};
