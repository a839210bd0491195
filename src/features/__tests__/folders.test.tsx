import { screen, waitFor } from '@testing-library/react-native';

import { getInventories } from '@/services/api/inventories';

import { signIn, signInWithGarage } from '../testing/account';
import { launch, moveAppTo, network, quit, setUpPhone } from '../testing/phone';
import { expectScreen, expectTotals, fill, tap } from '../testing/user';

async function addItem(Name: string, Quantity: string, price: string): Promise<void> {
  await tap('New item');
  await fill({ Name, Quantity, 'Unit price': price });
  await tap('Save');
  await screen.findByRole('button', { name: new RegExp(`^${Name}, quantity ${Quantity}`) });
}

setUpPhone();

test('the totals count the items of a folder, on the phone and on the server', async () => {
  const api = await signIn();
  launch();
  await tap('New inventory');
  await fill({ Name: 'Garage', Currency: 'USD' });
  await tap('Create');
  await tap('New folder');
  await fill({ 'Folder name': 'Shelf' });
  await tap('Create');
  await addItem('Hammer', '1', '12.50');
  await tap(/^Shelf, 0 items/);
  await expectScreen('Shelf');
  await addItem('Tape', '2', '3.50');
  await addItem('Glue', '3', '3.50');
  await expectTotals({ Folders: '0', Items: '2', Quantity: '5', Value: '$17.50' });

  await tap('Back');
  await expectTotals({ Folders: '1', Items: '3', Quantity: '6', Value: '$30.00' });
  await waitFor(async () => {
    const { inventories } = await getInventories(api, undefined, new AbortController().signal);
    expect(inventories).toMatchObject([
      { folderCount: 1, itemCount: 3, totalQuantity: '6', totalValue: '30' },
    ]);
  });
}, 120_000);

test('an item added without a signal outlasts a restart, and syncs later', async () => {
  const garage = await signInWithGarage();
  await garage.addItem({ name: 'Hammer', quantity: '1' });
  launch(`/inventory/${garage.id}`);
  await expectTotals({ Items: '1' });
  network.online = false;
  await addItem('Tape', '2', '3.50');

  await quit();
  launch(`/inventory/${garage.id}`);
  await expectTotals({ Items: '2', Quantity: '3', Value: '$7.00' });
  expect(await garage.summary()).toMatchObject({ itemCount: 1 });

  network.online = true;
  await moveAppTo('active');
  await waitFor(async () => expect(await garage.summary()).toMatchObject({ totalQuantity: '3' }));
});
