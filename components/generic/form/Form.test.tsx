import {render, screen, userEvent} from '@testing-library/react-native';
import {z} from 'zod';
import {fieldRefusal} from '../../../models/api/refusal';
import {typedNumber} from '../../../models/decimal';
import {Unreachable} from '../../../services/api/errors';
import {Form, NumberField, SubmitButton} from '.';

async function submit(typed, onSubmit) {
  render(
    <Form
      schema={z.object({depth: typedNumber(z.number().max(350))})}
      initialValues={{depth: ''}}
      onSubmit={onSubmit}>
      <NumberField name="depth" label="Depth" />
      <SubmitButton />
    </Form>,
  );
  await userEvent.type(screen.getByLabelText('Depth'), typed);
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
}

test('a broken rule shows at its field and blocks the submit', async () => {
  const onSubmit = jest.fn();
  await submit('400', onSubmit);
  expect(await screen.findByText('Enter 350 or less.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("the server's refusal shows at its field", async () => {
  await submit('18', () =>
    Promise.reject(
      fieldRefusal(409, 'depth', 'fromLaterRelease', 'Too shallow here.'),
    ),
  );
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Too shallow here.',
  );
});

test('after a time-out the typed value can be sent again', async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce(new Unreachable('timeout'));
  await submit('18,5', onSubmit);
  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', {name: 'Save'}));
  expect(onSubmit).toHaveBeenNthCalledWith(2, {depth: 18.5}, expect.anything());
  expect(screen.queryByText(/took too long/)).toBeNull();
});
