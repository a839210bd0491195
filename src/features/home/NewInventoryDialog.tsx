import { zodResolver } from '@hookform/resolvers/zod';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { useTranslation } from '@/i18n';
import { postInventory } from '@/services/api/inventories';
import { newId } from '@/services/newId';
import { Callout } from '@/ui/Callout';
import { Dialog } from '@/ui/Dialog';
import { FormField } from '@/ui/FormField';

import { useSession } from '../session/useSession';
import { folderAddress } from '../shared/addresses';
import { FormButtons } from '../shared/FormButtons';
import { formRules, sayError } from '../shared/words';

const schema = z.object({ name: formRules.inventoryName, currency: formRules.currency });

export function NewInventoryDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api, listWatcher } = useSession();
  // One id for every try, so that a lost reply cannot make two inventories.
  const [id] = useState(newId);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', currency: getLocales()[0]?.currencyCode ?? 'USD' },
  });

  const submit = handleSubmit(async (details) => {
    try {
      await postInventory(api, { id, ...details });
      await listWatcher.refresh();
      onClose();
      router.push(folderAddress(id, null));
    } catch (error) {
      setError('root', { message: sayError(error) });
    }
  });
  const busy = formState.isSubmitting;
  const onSubmit = (): void => void (busy || submit());
  // A request that has been sent cannot be called back.
  const cancel = (): void => void (busy || onClose());

  return (
    <Dialog
      title={t('home.newInventory')}
      onClose={cancel}
      footer={
        <FormButtons
          action={t('common.create')}
          busy={busy}
          onSubmit={onSubmit}
          onCancel={cancel}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('home.name')}
        autoFocus
        onSubmitEditing={onSubmit}
      />
      <FormField
        control={control}
        name="currency"
        label={t('home.currency')}
        hint={t('home.currencyHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={onSubmit}
      />
      {formState.errors.root?.message ? (
        <Callout tone="danger" message={formState.errors.root.message} />
      ) : null}
    </Dialog>
  );
}
