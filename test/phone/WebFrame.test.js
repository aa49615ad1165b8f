import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {postMessage} from 'react-native-webview';
import {WebFrame} from '~native/WebFrame';

const getWebView = () => screen.getByLabelText('Page');

const renderFrame = props =>
  render(<WebFrame html="<p></p>" accessibilityLabel="Page" {...props} />);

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
  ['about:blank', true],
  ['https://example.test/', false],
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
