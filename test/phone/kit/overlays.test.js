import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {z} from 'zod';
import {Button, FormSheet, Page, SelectField} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useForm} from '~hooks/forms/useForm';
import {
  fillField,
  pressButton,
  pressByRole,
  renderScreen,
} from './renderScreen';

const REASON_PROMPT = {
  title: 'Void payment',
  label: 'Reason',
  isRequired: true,
};
const METHODS = [{value: 'upi', label: 'UPI'}];
const schema = z.object({method: z.string()});

const DialogTrigger = ({openDialog}) => {
  const dialogs = useDialogs();

  return (
    <Page>
      <Button label="Open" onPress={() => openDialog(dialogs)} />
    </Page>
  );
};

const PaymentSheet = ({onClose}) => {
  const form = useForm({schema, initialValues: {method: null}});

  return (
    <FormSheet form={form} title="Payment" onClose={onClose}>
      <SelectField name="method" label="Method" options={METHODS} />
    </FormSheet>
  );
};

/** Returns a mock that receives the result of `openDialog`. */
async function renderDialog(openDialog) {
  const onResult = jest.fn();
  await renderScreen(
    <DialogTrigger
      openDialog={dialogs => openDialog(dialogs).then(onResult)}
    />,
  );
  await pressButton('Open');
  return onResult;
}

beforeEach(() => jest.useFakeTimers());

test('a prompt resolves to the trimmed text', async () => {
  const onResult = await renderDialog(({prompt}) => prompt(REASON_PROMPT));
  fillField('Reason', ' Entered twice ');
  await pressButton('Confirm');

  expect(onResult).toHaveBeenCalledWith('Entered twice');
});

test('a required prompt refuses empty text', async () => {
  const onResult = await renderDialog(({prompt}) => prompt(REASON_PROMPT));
  await pressButton('Confirm');

  expect(screen.getByText('Fill this in to continue.')).toBeOnTheScreen();
  expect(onResult).not.toHaveBeenCalled();
});

test('a cancelled prompt resolves to null', async () => {
  const onResult = await renderDialog(({prompt}) => prompt(REASON_PROMPT));
  await pressButton('Cancel');

  expect(onResult).toHaveBeenCalledWith(null);
});

test('a confirmation opens while its action sheet is closing', async () => {
  await renderDialog(({chooseAction, confirm}) =>
    chooseAction({
      actions: [
        {label: 'Delete', onPress: () => confirm({title: 'Delete the draft?'})},
      ],
    }),
  );
  await pressButton('Delete');

  expect(screen.getByText('Delete the draft?')).toBeOnTheScreen();
});

test('a rejected action shows its error in a toast', async () => {
  await renderDialog(({chooseAction}) =>
    chooseAction({
      actions: [
        {label: 'Delete', onPress: () => Promise.reject({code: 'unreachable'})},
      ],
    }),
  );
  await pressButton('Delete');

  expect(screen.getByText(/The server did not answer/)).toBeOnTheScreen();
});

test('a picker inside a sheet sets its field', async () => {
  await renderScreen(<PaymentSheet />);
  await pressButton('Method: Choose');
  await pressByRole('radio', 'UPI');

  expect(screen.getByRole('button', {name: 'Method: UPI'})).toBeOnTheScreen();
});

test('a sheet with changes closes only after a confirmation', async () => {
  const onClose = jest.fn();
  await renderScreen(<PaymentSheet onClose={onClose} />);
  await pressButton('Method: Choose');
  await pressByRole('radio', 'UPI');

  await pressButton('Close');
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the back button closes only the top layer', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderScreen(<PaymentSheet onClose={onClose} />);
    await pressButton('Method: Choose');

    // BackHandler calls the most recent listener first.
    const [, listener] = addListener.mock.lastCall;
    await act(async () => listener());

    expect(screen.queryByRole('radio', {name: 'UPI'})).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
}
