import {useNavigation} from '@react-navigation/native';
import {screen} from '@testing-library/react-native';
import {z} from 'zod';
import {FormPage, SubmitButton, TextField} from '~components';
import {useForm} from '~hooks/forms/useForm';
import {fillField, pressButton, renderScreen} from './renderScreen';

const schema = z.object({
  client: z.object({name: z.string().trim().min(1, 'Enter a name.')}),
  note: z.string(),
});
const NAME_TAKEN = 'Name: A.B. {{Traders}} is taken.';

const ClientForm = ({onSubmit}) => {
  const navigation = useNavigation();
  const form = useForm({
    schema,
    initialValues: {client: {name: ''}, note: ''},
    onSubmit: (values, helpers) => onSubmit(values, {...helpers, navigation}),
  });

  return (
    <FormPage
      form={form}
      title="Client"
      footer={<SubmitButton intent="draft" />}>
      <TextField name="client.name" label="Name" />
      <TextField name="note" label="Note" />
    </FormPage>
  );
};

async function submitName(name, onSubmit) {
  await renderScreen(<ClientForm onSubmit={onSubmit} />);
  fillField('Name', name);
  await pressButton('Save');
}

const rejectWithFields = fields => () =>
  Promise.reject({code: 'invalid', fields});

beforeEach(() => jest.useFakeTimers());

test('submits the parsed values with the intent of the button', async () => {
  const onSubmit = jest.fn();
  await submitName(' Nimbus ', onSubmit);

  expect(onSubmit).toHaveBeenCalledWith(
    {client: {name: 'Nimbus'}, note: ''},
    expect.objectContaining({intent: 'draft'}),
  );
});

test('shows a schema error instead of submitting', async () => {
  const onSubmit = jest.fn();
  await submitName(' ', onSubmit);

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('ignores a second press while submitting', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await submitName('Nimbus', onSubmit);
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('shows a field error from the server until that field changes', async () => {
  await submitName('Nimbus', rejectWithFields({'client.name': NAME_TAKEN}));

  fillField('Note', 'Call first');
  expect(screen.getByText(NAME_TAKEN)).toBeOnTheScreen();
  fillField('Name', 'Nimbus Labs');
  expect(screen.queryByText(NAME_TAKEN)).toBeNull();
});

test('shows an error whose field is not on the screen', async () => {
  await submitName('Nimbus', rejectWithFields({lines: 'Add a line.'}));

  expect(screen.getByText('Add a line.')).toBeOnTheScreen();
});

test('reports a failed save and keeps the typed text', async () => {
  await submitName('Nimbus', () => Promise.reject({code: 'offline'}));

  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nimbus');
});

test('stays open when the user declines to discard changes', async () => {
  await renderScreen(<ClientForm />);
  fillField('Name', 'Nimbus');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nimbus');
});

test('leaves when the user discards changes', async () => {
  await renderScreen(<ClientForm />);
  fillField('Name', 'Nimbus');
  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

test('leaves without asking when onSubmit navigates', async () => {
  await submitName('Nimbus', (_, {navigation}) => navigation.goBack());

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

test('leaves without asking after markSaved', async () => {
  await submitName('Nimbus', (_, {values, markSaved}) => markSaved(values));
  await pressButton('Back');

  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});
