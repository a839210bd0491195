import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type Garage, signInWithGarage } from '../testing/account';
import { launch, moveAppTo, setUpPhone } from '../testing/phone';
import { expectField, expectQuantity, expectTotals, fill, tap } from '../testing/user';

let garage: Garage;
let tapeId: string;

async function expectOnServer(totalQuantity: string): Promise<void> {
  await waitFor(async () => expect(await garage.summary()).toMatchObject({ totalQuantity }));
}

setUpPhone();
beforeEach(async () => {
  garage = await signInWithGarage();
  tapeId = await garage.addItem({ name: 'Tape', quantity: '2', unitPrice: '3.5' });
  launch(`/inventory/${garage.id}`);
  await tap(/^Tape, quantity 2/);
});

test('steps show at once, and reach the totals and the server', async () => {
  for (const way of ['Increase', 'Increase', 'Increase', 'Decrease']) await tap(`${way} quantity`);
  expect(screen.getByTestId('quantity')).toHaveTextContent('4');

  await tap('Back');
  await expectTotals({ Quantity: '4', Value: '$14.00' });
  await expectOnServer('4');
});

test('the stepper stops at zero', async () => {
  await tap('Decrease quantity');
  await tap('Decrease quantity');
  await moveAppTo('background');

  expect(screen.getByRole('button', { name: 'Decrease quantity' })).toBeDisabled();
  await expectOnServer('0');
});

test('an edited quantity adds to what another device did meanwhile', async () => {
  await tap('Edit');
  await fill({ Quantity: '5' });
  await act(() => garage.changeItem({ id: tapeId, quantityDelta: '10' }));
  await tap('Save');

  await expectQuantity('15');
  await expectOnServer('15');
});

test('Done and Save in the same instant change the quantity once', async () => {
  await tap('Edit');
  await fill({ Quantity: '5' });
  const field = screen.getByLabelText('Quantity');
  const save = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent(field, 'submitEditing');
    fireEvent.press(save);
  });

  expect(screen.getByTestId('quantity')).toHaveTextContent('5');
  await expectOnServer('5');
});

test('typed text is thrown away only after a question', async () => {
  await tap('Edit');
  await fill({ Quantity: '9' });
  await tap('Cancel');
  await tap('Keep editing');
  await expectField('Quantity', '9');

  await tap('Cancel');
  await tap('Discard');
  await expectQuantity('2');
});

test('a refused form keeps its text, and saves once it is put right', async () => {
  await act(() => garage.addItem({ name: 'Glue', quantity: '1', barcode: 'GLUE-1' }));
  await screen.findByText('Glue', { includeHiddenElements: true });
  await tap('Edit');
  await fill({ Quantity: '7', Barcode: 'GLUE-1' });
  await tap('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Glue/);

  await fill({ Barcode: 'TAPE-1' });
  await tap('Save');
  await expectQuantity('7');
});
