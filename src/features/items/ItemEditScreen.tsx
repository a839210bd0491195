import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Change } from '@/core/changes';
import type { FolderRef, Item } from '@/core/model';
import { useTranslation } from '@/i18n';
import { newId } from '@/services/newId';
import { Callout } from '@/ui/Callout';
import { Disclosure } from '@/ui/Disclosure';
import { FormField } from '@/ui/FormField';
import { ModalPage } from '@/ui/ModalPage';
import { gaps } from '@/ui/theme';
import { showToast } from '@/ui/toast';

import { useInventory, useStock } from '../inventory/useInventory';
import { useSession } from '../session/useSession';
import { folderAddress, goBack } from '../shared/addresses';
import { FormButtons } from '../shared/FormButtons';
import { NotFound } from '../shared/NotFound';
import { sayRemarks } from '../shared/words';
import { type CheckedItem, editedFields, itemFormSchema, typedItem } from './itemForm';
import { NumberField } from './NumberField';
import { useLeaveGuard } from './useLeaveGuard';

interface Props {
  /** The item as it was when the form opened; none for a new one. */
  opened?: Item;
  folderId: FolderRef;
  barcode?: string;
}

export function ExistingItemEditScreen({ id }: { id: string }): ReactElement {
  const { copy } = useInventory();
  const [opened] = useState(() => copy.stock.live('item', id));
  return opened ? <ItemEditScreen opened={opened} folderId={opened.folderId} /> : <NotFound />;
}

export function ItemEditScreen({ opened, folderId, barcode }: Props): ReactElement {
  const { t } = useTranslation();
  const { editor } = useSession();
  const inventory = useInventory();
  const folder = useStock((stock) => stock.live('folder', folderId));
  // One id for the form, so that a double tap on Save cannot make two items.
  const [id] = useState(newId);
  const { control, handleSubmit, getValues, setError, formState } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: typedItem(opened, barcode),
  });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const liftGuard = useLeaveGuard(isDirty);
  const leave = (): void =>
    goBack(opened ? `/item/${opened.id}` : folderAddress(inventory.id, folder?.id ?? null));

  function changesFor(checked: CheckedItem): Change[] {
    // If the folder was deleted while the user typed, the subtitle already shows the top level.
    if (!opened)
      return [
        { entity: 'item', op: 'create', payload: { ...checked, id, folderId: folder?.id ?? null } },
      ];
    const payload = editedFields(opened, getValues(), checked);
    return payload ? [{ entity: 'item', op: 'update', payload }] : [];
  }

  // Two presses can arrive before the next render, and would send a change of quantity twice.
  const saved = useRef(false);
  function commit(checked: CheckedItem): void {
    if (saved.current) return;
    const refusal = editor.submitAll(inventory.copy, changesFor(checked));
    if (refusal) {
      return setError(refusal.code === 'barcode_taken' ? 'barcode' : 'root', {
        message: sayRemarks(refusal),
      });
    }
    if (!opened) showToast({ message: t('items.saved', { name: checked.name }), tone: 'success' });
    saved.current = true;
    liftGuard();
    leave();
  }
  const busy = isSubmitting || isSubmitSuccessful;
  const save = (): void => void handleSubmit(commit)();
  const line = { control, onSubmitEditing: save };

  return (
    <ModalPage
      title={t(opened ? 'items.editItem' : 'items.newItem')}
      subtitle={t('items.inFolder', { name: folder?.name ?? inventory.name })}
      onClose={leave}
      footer={
        <FormButtons action={t('common.save')} busy={busy} onSubmit={save} onCancel={leave} />
      }
      scroll
    >
      {errors.root?.message ? <Callout tone="danger" message={errors.root.message} /> : null}
      <FormField {...line} name="name" label={t('items.name')} autoFocus={!opened} />
      <View style={styles.pair}>
        <NumberField {...line} name="quantity" label={t('items.quantity')} style={styles.half} />
        <NumberField
          {...line}
          name="unitPrice"
          label={t('items.unitPrice')}
          trailing={inventory.currency}
          style={styles.half}
        />
      </View>
      <FormField
        control={control}
        name="barcode"
        label={t('items.barcode')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Disclosure
        label={t('items.more')}
        forceOpen={Boolean(errors.minLevel ?? errors.tags ?? errors.notes)}
      >
        <NumberField
          {...line}
          name="minLevel"
          label={t('items.minLevel')}
          hint={t('items.minLevelHint')}
        />
        <FormField
          {...line}
          name="tags"
          label={t('items.tags')}
          hint={t('items.tagsHint')}
          autoCapitalize="none"
        />
        <FormField control={control} name="notes" label={t('items.notes')} multiline />
      </Disclosure>
    </ModalPage>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: gaps.md },
  half: { flex: 1 },
});
