import {memo, useEffect, useRef, useState} from 'react';
import {useTheme} from '~context/ThemeContext';
import {useOpenLink} from '~hooks/useOpenLink';
import {textVariants} from '~theme';
import {RichTextFrame, toPageColors, usePageFontScale} from './RichTextFrame';

/** Displays rich text at the height of its content. */
export const RichTextView = memo(({html, label}) => {
  const {colors} = useTheme();
  const openLink = useOpenLink();
  const fontScale = usePageFontScale();
  const frameRef = useRef(null);
  const [height, setHeight] = useState(textVariants.body.lineHeight);
  // The page reports `ready` again after the system restarts its process.
  const [readyCount, setReadyCount] = useState(0);

  useEffect(() => {
    if (readyCount > 0) {
      frameRef.current.postMessage({
        type: 'show',
        html,
        colors: toPageColors(colors),
        fontSize: textVariants.body.fontSize * fontScale,
      });
    }
  }, [colors, fontScale, html, readyCount]);

  const handlers = {
    ready: () => setReadyCount(count => count + 1),
    resized: message => setHeight(message.height),
    linkPressed: message => openLink(message.url),
  };

  return (
    <RichTextFrame
      ref={frameRef}
      isScrollable={false}
      accessibilityLabel={label}
      onMessage={message => handlers[message.type]?.(message)}
      style={{height}}
    />
  );
});
