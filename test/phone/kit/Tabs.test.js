import {fireEvent, screen} from '@testing-library/react-native';
import _ from 'lodash';
import {ScrollView} from 'react-native';
import {Tabs} from '~components';
import {sizes} from '~theme';
import {pressButton, renderScreen} from './renderScreen';

const ROW_WIDTH = 320;
const OPTIONS = [
  {value: 'hours', label: 'Hours'},
  {value: 'tasks', label: 'Tasks'},
];

const {scrollTo} = ScrollView.prototype;

const getScrollView = () => screen.UNSAFE_getByType(ScrollView);

const fireLayout = (element, layout) =>
  fireEvent(element, 'layout', {nativeEvent: {layout}});

async function renderTabs({contentWidth, value = 'hours'}) {
  await renderScreen(
    <Tabs options={OPTIONS} value={value} onChange={_.noop} />,
  );
  fireLayout(getScrollView(), {width: ROW_WIDTH});
  fireEvent(getScrollView(), 'contentSizeChange', contentWidth);
}

test('tabs that fit have no arrow', async () => {
  await renderTabs({contentWidth: ROW_WIDTH});
  expect(screen.queryByLabelText('More tabs')).toBeNull();
});

test('the arrow scrolls to the tabs that overflow', async () => {
  await renderTabs({contentWidth: 400});
  await pressButton('More tabs');
  expect(scrollTo.mock.lastCall[0].x).toBeGreaterThan(400 - ROW_WIDTH);
});

test('at the end, the arrow scrolls to the start', async () => {
  await renderTabs({contentWidth: 400});
  fireEvent.scroll(getScrollView(), {
    nativeEvent: {contentOffset: {x: 400 - ROW_WIDTH + sizes.touchTarget}},
  });
  await pressButton('More tabs');
  expect(scrollTo).toHaveBeenLastCalledWith({x: 0});
});

test('a selected tab that overflows is scrolled into view', async () => {
  await renderTabs({contentWidth: 400, value: 'tasks'});
  fireLayout(screen.getByRole('tab', {name: 'Tasks'}), {x: 330});
  expect(scrollTo).toHaveBeenLastCalledWith({x: 330 - sizes.touchTarget});
});
