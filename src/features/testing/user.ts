import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Screens behind the one in front are hidden from these queries, as from a screen reader. */
export async function tap(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

/** Replaces the text of each field, named by its label. */
export async function fill(fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

/** One camera frame in which `data` was read. */
export async function showCamera(data: string): Promise<void> {
  const lens = await screen.findByTestId('camera');
  await act(async () => fireEvent(lens, 'barcodeScanned', { data }));
}

export async function expectField(label: string, text: string): Promise<void> {
  await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
}

export async function expectScreen(title: string): Promise<void> {
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
}

export async function expectQuantity(text: string): Promise<void> {
  await waitFor(() => expect(screen.getByTestId('quantity')).toHaveTextContent(text));
}

export async function expectTotals(totals: Record<string, string>): Promise<void> {
  for (const [label, figure] of Object.entries(totals)) {
    expect(await screen.findByLabelText(`${label}: ${figure}`)).toBeOnTheScreen();
  }
}
