import { type ReactElement, useState } from 'react';

import type { FolderRef } from '@/core/model';
import { useTranslation } from '@/i18n';
import { newId } from '@/services/newId';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';

import { useInventory } from '../inventory/useInventory';
import { useSession } from '../session/useSession';
import { FormButtons } from '../shared/FormButtons';
import { formRules, sayRemarks } from '../shared/words';

interface Props {
  parentId: FolderRef;
  onClose: () => void;
}

export function NewFolderDialog({ parentId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { editor } = useSession();
  const { copy } = useInventory();
  // One id for the dialog, so that a double tap cannot make two folders.
  const [id] = useState(newId);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function create(): void {
    const name = formRules.name.safeParse(typed);
    if (!name.success) return setError(name.error.issues[0]?.message);
    const payload = { id, parentId, name: name.data };
    const refusal = editor.submit(copy, { entity: 'folder', op: 'create', payload });
    if (refusal) setError(sayRemarks(refusal));
    else onClose();
  }

  return (
    <Dialog
      title={t('folders.newFolder')}
      onClose={onClose}
      footer={<FormButtons action={t('common.create')} onSubmit={create} onCancel={onClose} />}
    >
      <Field
        label={t('folders.name')}
        value={typed}
        error={error}
        autoFocus
        onChangeText={setTyped}
        onSubmitEditing={create}
      />
    </Dialog>
  );
}
