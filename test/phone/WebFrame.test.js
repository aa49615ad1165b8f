import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {postMessage} from 'react-native-webview';
import {WebFrame} from '~native/WebFrame';

const getWebView = () => screen.getByLabelText('Page');

const renderFrame = props =>
  render(
    <WebFrame pageName="pdfViewer" accessibilityLabel="Page" {...props} />,
  );

test("loads the page by its URI in the app's assets", () => {
  renderFrame();
  expect(getWebView().props.source).toEqual({
    uri: Platform.select({
      android: 'file:///android_asset/webviews/pdfViewer.html',
      ios: 'file:///Kaambahi.app/webviews/pdfViewer.html',
    }),
  });
});

test("reports a load error in place of the library's error view", () => {
  const onLoadError = jest.fn();
  const event = {preventDefault: jest.fn()};
  renderFrame({onLoadError});
  fireEvent(getWebView(), 'error', event);
  expect(onLoadError).toHaveBeenCalled();
  expect(event.preventDefault).toHaveBeenCalled();
});

test('sends messages to the page as JSON', () => {
  const ref = createRef();
  renderFrame({ref});
  ref.current.postMessage({type: 'show'});
  expect(postMessage).toHaveBeenCalledWith('{"type":"show"}');
});

test("parses the page's messages", () => {
  const onMessage = jest.fn();
  renderFrame({onMessage});
  fireEvent(getWebView(), 'message', {nativeEvent: {data: '{"type":"ready"}'}});
  expect(onMessage).toHaveBeenCalledWith({type: 'ready'});
});

test.each([
  ['file:///Kaambahi.app/webviews/pdfViewer.html', true],
  ['file:///app/cache/files/invoice.pdf', false],
  ['https://example.test/webviews/pdfViewer.html', false],
  ['mailto:asha@example.test', false],
])('allows loading %s: %s', (url, isAllowed) => {
  renderFrame();
  expect(getWebView().props.onShouldStartLoadWithRequest({url})).toBe(
    isAllowed,
  );
});

test('hands no URL to the system browser', () => {
  renderFrame();
  expect(getWebView().props.originWhitelist).toEqual(['*']);
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'replaces the web view on %s',
  eventName => {
    renderFrame();
    const terminatedWebView = getWebView();
    fireEvent(terminatedWebView, eventName);
    expect(getWebView()).not.toBe(terminatedWebView);
  },
);

test('leaves drags to the enclosing ScrollView when it is not scrollable', () => {
  renderFrame({isScrollable: false});
  expect(getWebView().props).toMatchObject({
    scrollEnabled: false,
    nestedScrollEnabled: false,
  });
});
