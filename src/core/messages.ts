/**
 * What the rules have to say, in English. The server fills these in for its replies, and the app
 * loads the same table into i18next.
 */
export const RULE_MESSAGES = {
  // One field is wrong.
  text_required: 'Fill this in.',
  text_too_long: 'Use at most {{max}} characters.',
  text_unstorable: 'This text holds a character that cannot be stored.',
  not_a_number: 'Enter a number, such as 12 or 2.5.',
  number_negative: 'Enter 0 or more.',
  number_too_large: 'Enter at most {{max}}.',
  too_many_decimals: 'Use at most {{max}} decimals.',
  not_a_whole_number: 'Enter a whole number.',
  too_many_tags: 'Use at most {{max}} tags.',
  not_a_currency: 'Enter a three-letter currency code, such as USD.',
  not_an_email: 'Enter an email address, such as name@example.com.',
  password_too_short: 'Use at least {{min}} characters.',
  absolute_quantity: 'Send a change of quantity as quantityDelta.',
  count_without_delta: 'A count needs quantityDelta beside expectedQuantity.',

  // A change is refused.
  invalid: '{{reason}}',
  forbidden: 'Your role in this inventory does not allow that.',
  not_found: 'That does not exist, or is not shared with you.',
  inventory_gone: 'This inventory has been deleted, or is no longer shared with you.',
  still_downloading: 'Wait until this inventory has finished downloading.',
  id_taken: 'Something with this id exists already.',
  item_deleted: '“{{name}}” has been deleted.',
  folder_deleted: 'The folder “{{name}}” has been deleted.',
  folder_cycle: 'A folder cannot be moved into itself or one of its subfolders.',
  folder_too_deep: 'Folders can be at most {{max}} levels deep.',
  too_many_folders: 'An inventory holds at most {{max}} folders.',
  too_many_items: 'An inventory holds at most {{max}} items.',
  too_many_units: 'An inventory holds at most {{max}} units.',
  too_many_fields: 'An inventory holds at most {{max}} custom fields.',
  quantity_too_large: 'An item’s quantity can be at most {{max}}.',
  barcode_taken: '“{{holder}}” already has this barcode.',
  checked_out: '“{{name}}” is checked out. Check it in before deleting.',
  restore_expired: '“{{name}}” was deleted more than {{days}} days ago and cannot be restored.',
  wrong_field_type: 'The value does not fit the {{type}} field “{{label}}”.',
  field_type_fixed: 'A custom field’s type cannot be changed. Add a new field instead.',
  count_held:
    'You counted {{counted}} of “{{name}}”, but its stock has changed to {{current}} since then.',

  // A change is applied, but not quite as asked.
  landed_at_root: 'The folder for “{{name}}” is gone, so it is now at the top level.',
  restored_at_root: '“{{name}}” had been deleted with its folder. It is back at the top level.',
  kept_unseen:
    'Things were added to “{{name}}” before it was deleted. They are now at the top level.',
  barcode_dropped: '“{{name}}” did not get the barcode {{barcode}}, because “{{holder}}” has it.',
  barcodes_dropped: 'Some items in “{{name}}” came back without a barcode that is now in use.',
  floored: 'Only {{removed}} of “{{name}}” could be removed, so its quantity is now 0.',
  definition_gone: '“{{name}}” was saved without a unit or custom field that has been deleted.',
} as const;

export type MessageCode = keyof typeof RULE_MESSAGES;
export type MessageParams = Record<string, string | number>;

/** Something to tell the user, in a form that can be stored and translated. */
export interface Remark {
  code: MessageCode;
  params?: MessageParams;
}

export type Say = (code: MessageCode, params?: MessageParams) => string;

export const sayInEnglish: Say = (code, params = {}) =>
  RULE_MESSAGES[code].replace(/{{(\w+)}}/g, (_, name: string) => String(params[name]));

export function describeRemarks(remarks: readonly Remark[], say: Say = sayInEnglish): string {
  return remarks.map(({ code, params }) => say(code, params)).join(' ');
}
