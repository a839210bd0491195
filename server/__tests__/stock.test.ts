import { change, inventoryPerTest, type TestInventory } from '../testing/testInventory';
import { refusal, type Reply } from '../testing/testServer';

let inventory: TestInventory;
inventoryPerTest((fixture) => ({ inventory } = fixture));

const patch = (path: string, body: object): Promise<Reply> => inventory.call('PATCH', path, body);

async function itemNames(query: string): Promise<string[]> {
  const { items } = await inventory.read(`/inventories/${inventory.id}/items?${query}`);
  return items.map(({ name }: { name: string }) => name);
}

describe.each([
  { path: 'folders', list: 'folders', fields: { name: 'Aisle' }, edit: { name: 'Bay' } },
  { path: 'items', list: 'items', fields: { name: 'Drill' }, edit: { unitPrice: '1500' } },
  { path: 'units', list: 'units', fields: { name: 'kg' }, edit: { decimals: 3 } },
  {
    path: 'field-defs',
    list: 'fieldDefs',
    fields: { label: 'Lot', type: 'text' },
    edit: { label: 'Batch' },
  },
])('$path', ({ path, list, fields, edit }) => {
  test('are created, edited and deleted', async () => {
    const id = await inventory.add(path, fields);
    const edited = await patch(`/${path}/${id}`, edit);
    expect(edited.body).toMatchObject({ ...fields, ...edit, id, inventoryId: inventory.id });
    expect(await inventory.read(`/${path}/${id.toUpperCase()}`)).toEqual(edited.body);

    expect((await inventory.call('DELETE', `/${path}/${id}`)).status).toBe(204);
    expect(await inventory.call('GET', `/${path}/${id}`)).toEqual(refusal(404, 'not_found'));
    expect((await patch(`/${path}/${id}`, edit)).status).toBe(404);
    expect(await inventory.read(`/inventories/${inventory.id}/${path}`)).toEqual({
      [list]: [],
      next: null,
    });
  });

  test('come in pages', async () => {
    const ids = await Promise.all([1, 2, 3, 4].map(() => inventory.add(path, fields)));
    const address = `/inventories/${inventory.id}/${path}?limit=2`;
    const first = await inventory.read(address);
    const second = await inventory.read(`${address}&after=${first.next}`);
    expect([...first[list], ...second[list]].map(({ id }) => id)).toEqual(ids.sort());
    expect(second.next).toBeNull();
  });
});

describe('barcodes', () => {
  test.each([
    ['036000291452', '0036000291452'],
    ['0036000291452', '036000291452'],
    ['036000291452', ' ]E00036000291452\t'],
    ['036000291452', '(01)00036000291452(10)LOT7'],
  ])('%s is found as %j', async (barcode, scanned) => {
    await inventory.add('items', { name: 'Tissues', barcode });
    await inventory.add('items', { name: 'Other', barcode: '1' });
    expect(await itemNames(`barcode=${encodeURIComponent(scanned)}`)).toEqual(['Tissues']);
  });

  test('own tags are exact text', async () => {
    await inventory.add('items', { name: 'Long', barcode: '012345' });
    await inventory.add('items', { name: 'Short', barcode: '12345' });
    expect(await itemNames('barcode=12345')).toEqual(['Short']);
    expect(await itemNames('barcode=2345')).toEqual([]);
  });

  test('a code is refused until its holder is deleted', async () => {
    const holder = await inventory.add('items', { name: 'Tissues', barcode: '036000291452' });
    const other = `/items/${await inventory.add('items', { name: 'Other' })}`;
    const edit = { barcode: '0036000291452' };
    expect(await patch(other, edit)).toEqual(
      refusal(409, 'barcode_taken', expect.stringContaining('Tissues')),
    );
    await inventory.call('DELETE', `/items/${holder}`);
    expect((await patch(other, edit)).body).toMatchObject(edit);
  });
});

describe('quantity', () => {
  test('0.3 less 0.1 three times is 0, and the history comes newest first', async () => {
    const id = await inventory.add('items', { name: 'Wire', quantity: 0.3 });
    for (let step = 0; step < 3; step++) await patch(`/items/${id}`, { quantityDelta: -0.1 });
    const first = await inventory.read(`/items/${id}/movements?limit=3`);
    expect(first.movements).toMatchObject(
      ['0', '0.1', '0.2'].map((quantityAfter) => ({
        quantityAfter,
        qtyDelta: '-0.1',
        byName: 'Ada',
      })),
    );
    expect(await inventory.read(`/items/${id}/movements?after=${first.next}`)).toMatchObject({
      movements: [{ type: 'create', qtyDelta: '0.3' }],
      next: null,
    });
  });

  test('three steps of 0.1 are still low against a minimum of 0.3', async () => {
    const id = await inventory.add('items', { name: 'Wire', minLevel: 0.3 });
    for (let step = 0; step < 3; step++) await patch(`/items/${id}`, { quantityDelta: 0.1 });
    expect(await inventory.summary()).toMatchObject({ lowStockCount: 1, totalQuantity: '0.3' });
  });

  test('deltas sent at once all count', async () => {
    const id = await inventory.add('items', { name: 'Bolt' });
    await Promise.all(
      Array.from({ length: 20 }, () => patch(`/items/${id}`, { quantityDelta: 1 })),
    );
    expect(await inventory.read(`/items/${id}`)).toMatchObject({ quantity: '20' });
  });
});

test('derived fields are never accepted', async () => {
  const id = await inventory.add('items', {
    name: 'Drill',
    nameLower: 'x',
    lowStock: true,
    checkedOutQty: '4',
  });
  expect(await inventory.read(`/items/${id}`)).toMatchObject({
    nameLower: 'drill',
    lowStock: false,
    checkedOutQty: '0',
  });
});

test('custom fields change key by key, and must fit their type', async () => {
  const lot = await inventory.add('field-defs', { label: 'Lot', type: 'text' });
  const due = await inventory.add('field-defs', { label: 'Due', type: 'date' });
  const item = `/items/${await inventory.add('items', { name: 'Glue', fields: { [lot]: 'A' } })}`;
  expect(await patch(item, { fields: { [due]: '2027-02-30' } })).toEqual(
    refusal(400, 'wrong_field_type'),
  );
  expect((await patch(item, { fields: { [due]: '2027-01-02' } })).body.fields).toEqual({
    [lot]: 'A',
    [due]: '2027-01-02',
  });
  expect((await patch(item, { fields: { [lot]: null } })).body.fields).toEqual({
    [due]: '2027-01-02',
  });
});

describe('folders', () => {
  test('items filter by folder, the top level included', async () => {
    const folderId = await inventory.add('folders', { name: 'Aisle' });
    await inventory.add('items', { name: 'Inside', folderId });
    await inventory.add('items', { name: 'Outside' });
    expect(await itemNames(`folderId=${folderId}`)).toEqual(['Inside']);
    expect(await itemNames('folderId=null')).toEqual(['Outside']);
  });

  test('a delete takes everything below, and a restore brings it back', async () => {
    const top = await inventory.add('folders', { name: 'Aisle' });
    const sub = await inventory.add('folders', { name: 'Shelf', parentId: top });
    for (const folderId of [top, sub]) await inventory.add('items', { name: 'Bolt', folderId });
    await inventory.call('DELETE', `/folders/${top}`);
    expect(await inventory.summary()).toMatchObject({ folderCount: 0, itemCount: 0 });
    await patch(`/folders/${top}`, { restore: true });
    expect(await inventory.summary()).toMatchObject({ folderCount: 2, itemCount: 2 });
  });

  test('they nest 50 deep and no more, by creating or by moving', async () => {
    const ids: string[] = [];
    while (ids.length < 50)
      ids.push(await inventory.add('folders', { name: 'Box', parentId: ids.at(-1) }));
    await inventory.add('items', { name: 'Deep', quantity: 3, folderId: ids.at(-1) });
    expect(await inventory.summary()).toMatchObject({ folderCount: 50, totalQuantity: '3' });
    expect(
      await inventory.sync([change('folder', 'create', { name: 'Box', parentId: ids.at(-1) })]),
    ).toMatchObject([{ code: 'folder_too_deep' }]);
    const parentId = await inventory.add('folders', { name: 'Crate' });
    expect(await patch(`/folders/${ids[0]}`, { parentId })).toEqual(
      refusal(409, 'folder_too_deep'),
    );
  });
});
