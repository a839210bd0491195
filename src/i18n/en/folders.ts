export const folders = {
  breadcrumb: 'Breadcrumb',
  totals: { folders: 'Folders', items: 'Items', quantity: 'Quantity', value: 'Value' },
  figure: '{{label}}: {{figure}}',
  itemCount_one: '{{figure}} item',
  itemCount_other: '{{figure}} items',
  emptyTitle: 'No items yet — scan or add',
  emptyBody: 'Scan a barcode, add an item by hand, or make a folder to sort things into.',
  emptyForViewer: 'No items yet',
  newFolder: 'New folder',
  name: 'Folder name',
} as const;
