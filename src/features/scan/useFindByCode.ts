import { type Href, router } from 'expo-router';
import { useRef, useState } from 'react';

import { cleanScan, codeForNewItem } from '@/core/barcode';
import type { FolderRef } from '@/core/model';
import { useTranslation } from '@/i18n';

import { useInventory } from '../inventory/useInventory';
import { newItemAddress } from '../shared/addresses';
import { formRules, say } from '../shared/words';

interface CodeFinder {
  find(raw: string, source: 'camera' | 'keyboard'): void;
  /** Why the last code opened nothing. */
  problem: string | undefined;
}

/** A known code opens its item; an unknown one opens the form for a new item. */
export function useFindByCode(folderId: FolderRef): CodeFinder {
  const { t } = useTranslation();
  const { id, copy, canEdit } = useInventory();
  const [problem, setProblem] = useState<string>();
  const left = useRef(false);
  const readBefore = useRef(new Set<string>());

  function open(address: Href): void {
    left.current = true;
    router.replace(address);
  }

  function find(raw: string, source: 'camera' | 'keyboard'): void {
    if (left.current) return;
    const checked = formRules.barcode.safeParse(cleanScan(raw));
    const code = checked.data;
    if (!code) return setProblem(checked.error?.issues[0]?.message ?? say('text_required'));

    const item = copy.stock.findByCode(code);
    if (item) return open(`/item/${item.id}`);

    // A blurred frame can decode to a wrong code with a valid check digit, but rarely twice.
    const confirmed = readBefore.current.has(code);
    readBefore.current.add(code);
    if (source === 'camera' && !confirmed) return;

    if (!copy.complete) setProblem(say('still_downloading'));
    else if (!canEdit) setProblem(t('scan.notInInventory'));
    else open(newItemAddress(id, folderId, codeForNewItem(code)));
  }

  return { find, problem };
}
