import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from '~components';
import {useTheme} from '~context/ThemeContext';
import {FormatToolbar} from './FormatToolbar';
import {RichTextFrame, toPageColors, usePageFontScale} from './RichTextFrame';

/** Fills its parent. The page takes `html` when it loads, and owns the text after that. */
export const RichTextEditor = ({html, label, placeholder, onChange}) => {
  const {colors} = useTheme();
  const fontScale = usePageFontScale();
  const frameRef = useRef(null);
  const [activeFormats, setActiveFormats] = useState([]);
  const postToPage = message => frameRef.current?.postMessage(message);

  function loadContent() {
    postToPage({
      type: 'load',
      html,
      label,
      placeholder,
      colors: toPageColors(colors),
      fontScale,
    });
    postToPage({type: 'focus'});
  }

  const handlers = {
    ready: loadContent,
    changed: message => onChange(message.html || null),
    selection: message => setActiveFormats(message.formats),
  };

  return (
    <>
      <FormatToolbar
        activeFormats={activeFormats}
        onToggle={(format, url) => postToPage({type: 'format', format, url})}
      />
      <Divider />
      <RichTextFrame
        ref={frameRef}
        accessibilityLabel={label}
        onMessage={message => handlers[message.type](message)}
        style={styles.frame}
      />
    </>
  );
};

const styles = StyleSheet.create({
  frame: {flex: 1},
});
