import {act, screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {Page} from '~components';
import {useDialogs} from '~context/DialogContext';
import {pressButton, renderScreen} from './renderScreen';

const MESSAGE = 'Moved to Done';

let dialogs;

const BoardPage = () => {
  dialogs = useDialogs();

  return <Page title="Board" />;
};

const showToast = options =>
  act(() => dialogs.showToast({message: MESSAGE, ...options}));

const openDialog = (method, options) =>
  act(() => {
    dialogs[method]({title: 'Move to', ...options});
  });

/** Lists the `position` styles from the toast up to the view that it shares with `control`. */
function listToastPositions(control) {
  const positions = [];
  let element = screen.getByText(MESSAGE);
  while (!within(element).queryByRole('button', {name: control})) {
    positions.push(StyleSheet.flatten(element.props.style)?.position);
    element = element.parent;
  }
  return positions;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await renderScreen(<BoardPage />);
});

test('a toast takes its own space on a page', () => {
  showToast();

  expect(listToastPositions('Back')).not.toContain('absolute');
});

test('a toast takes its own space beside a sheet', () => {
  openDialog('chooseAction', {actions: []});
  showToast();

  expect(listToastPositions('Close')).not.toContain('absolute');
});

test('a toast takes its own space beside a dialog', () => {
  openDialog('confirm');
  showToast();

  expect(listToastPositions('Cancel')).not.toContain('absolute');
});

test('a toast moves to the page when its dialog closes', async () => {
  openDialog('confirm');
  showToast();
  await pressButton('Cancel');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('a toast stays behind a dialog that opens later', () => {
  showToast();
  openDialog('confirm');

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test("a toast's action hides it", async () => {
  showToast({action: {label: 'Undo', onPress: jest.fn()}});
  await pressButton('Undo');

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('a toast hides by itself', () => {
  showToast();
  act(() => jest.advanceTimersByTime(3500));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});
