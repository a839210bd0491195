import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { KitProvider } from '../KitProvider';
import { ModalPage } from '../ModalPage';
import { Page } from '../Page';
import { showToast } from '../toast';
import { useConfirm } from '../useConfirm';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Asker({ onAnswer }: { onAnswer: (agreed: boolean) => void }): ReactElement {
  const confirm = useConfirm();
  const ask = (): void => void confirm({ title: 'Sure?', action: 'Delete' }).then(onAnswer);
  return <Button label="Ask" onPress={ask} />;
}

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s answers a question with %s', async (name, agreed) => {
  const onAnswer = jest.fn();
  render(<Asker onAnswer={onAnswer} />, { wrapper: KitProvider });
  fireEvent.press(await screen.findByRole('button', { name: 'Ask' }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  expect(onAnswer.mock.calls).toEqual([[agreed]]);
  expect(screen.queryByText('Sure?')).toBeNull();
});

function Screens({ editing }: { editing: boolean }): ReactElement {
  return (
    <KitProvider>
      <Page title="Folder" testID="page" />
      {editing && <ModalPage title="Edit" testID="modal" />}
    </KitProvider>
  );
}

test('a toast shows once, on the screen in front, and keeps its clock when it moves', async () => {
  render(<Screens editing />);
  const modal = await screen.findByTestId('modal');
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  expect(within(modal).getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3000));
  screen.rerender(<Screens editing={false} />);
  expect(within(screen.getByTestId('page')).getByText('Saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast replaces the one with its key, and its action closes it', async () => {
  const onPress = jest.fn();
  render(<Screens editing={false} />);
  await screen.findByTestId('page');
  act(() => {
    showToast({ key: 'move', message: 'Moved 1' });
    showToast({ key: 'move', message: 'Moved 2', action: { label: 'Undo', onPress } });
  });
  expect(screen.queryByText('Moved 1')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Moved 2')).toBeNull();
});
