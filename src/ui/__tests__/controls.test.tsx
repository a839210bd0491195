import { fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../Button';
import { Disclosure } from '../Disclosure';
import { FormField } from '../FormField';
import { IconButton } from '../IconButton';
import { Plus } from '../icons';
import { ListRow } from '../ListRow';
import { Txt } from '../Txt';

test('a busy button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Save" busy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a row’s trailing control stands outside the row’s own button', () => {
  const open = jest.fn();
  const add = jest.fn();
  render(
    <ListRow
      title="Tape"
      onPress={open}
      trailing={<IconButton icon={Plus} label="Add one" onPress={add} />}
    />,
  );
  expect(
    within(screen.getByRole('button', { name: 'Tape' })).queryByLabelText('Add one'),
  ).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Add one' }));
  expect(add).toHaveBeenCalledTimes(1);
  expect(open).not.toHaveBeenCalled();
});

function RefusingForm(): ReactElement {
  const { control, setError } = useForm({ defaultValues: { name: '' } });
  return (
    <>
      <FormField control={control} name="name" label="Name" hint="As on the box" />
      <Button label="Save" onPress={() => setError('name', { message: 'Already taken' })} />
    </>
  );
}

test('an error replaces the hint and keeps what was typed', async () => {
  render(<RefusingForm />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Tape');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByRole('alert')).toHaveTextContent('Already taken');
  expect(screen.queryByText('As on the box')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tape');
});

test('an error unfolds a disclosure, and fixing it does not fold the field away', () => {
  const folded = (forceOpen: boolean): ReactElement => (
    <Disclosure label="More" forceOpen={forceOpen}>
      <Txt>Notes</Txt>
    </Disclosure>
  );
  render(folded(false));
  expect(screen.queryByText('Notes')).toBeNull();
  screen.rerender(folded(true));
  screen.rerender(folded(false));
  expect(screen.getByText('Notes')).toBeOnTheScreen();
});
