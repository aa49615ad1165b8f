import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useFrame} from '~context/FrameContext';
import {useTheme} from '~context/ThemeContext';
import {ToastSlot} from '../overlays/ToastSlot';
import {Footer} from './Footer';
import {FrameFooter} from './FrameFooter';
import {Header} from './Header';
import {KeyboardSafeView} from './KeyboardSafeView';
import {PullToRefresh} from './PullToRefresh';
import {RefreshNotice, RequestState} from './RequestState';
import {ScrollArea} from './ScrollArea';

const PageContent = ({request, isScrollable, scrollRef, children}) =>
  isScrollable ? (
    <ScrollArea
      ref={scrollRef}
      refreshControl={request && <PullToRefresh reload={request.reload} />}>
      <RefreshNotice request={request} />
      {children}
    </ScrollArea>
  ) : (
    <>
      <RefreshNotice request={request} />
      {children}
    </>
  );

/** The frame of every screen. Until `request` has data, its state replaces `children` and `footer`. */
export const Page = ({
  request,
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}) => {
  const {colors} = useTheme();
  const frame = useFrame();
  const insets = useSafeAreaInsets();
  const hasContent = !request || request.hasData;
  const hasFooter = Boolean(hasContent && footer);

  return (
    <KeyboardSafeView
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      <Header {...headerProps} />
      {frame.banner}
      <View style={styles.fill}>
        {hasContent ? (
          <PageContent
            request={request}
            isScrollable={isScrollable}
            scrollRef={scrollRef}>
            {children}
          </PageContent>
        ) : (
          <ScrollArea>
            <RequestState request={request} />
          </ScrollArea>
        )}
      </View>
      <ToastSlot />
      <FrameFooter />
      {hasFooter && <Footer>{footer}</Footer>}
      <View
        style={{
          height: insets.bottom,
          backgroundColor: hasFooter ? colors.card : colors.background,
        }}
      />
    </KeyboardSafeView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
