import type { Change } from '../changes';
import { changeFieldDef, changeUnit } from './definitions';
import { deleteFolder } from './deleteFolder';
import { createFolder, updateFolder } from './folders';
import { createItem, deleteItem, updateItem } from './items';
import { Refusal } from './refusal';
import type { Author, Draft, Outcome, StockReader } from './types';

export type Rule = (draft: Draft) => void;

/**
 * Works out what a rule would write, and writes nothing itself. The device runs it to show the
 * result at once; the server runs it again and has the last word.
 */
export function decide(stock: StockReader, author: Author, rule: Rule): Outcome {
  const draft: Draft = { stock, author, writes: [], movements: [], notices: [] };
  try {
    rule(draft);
  } catch (thrown) {
    if (thrown instanceof Refusal) return { status: 'refused', refusal: thrown.remark };
    throw thrown;
  }
  const { writes, movements, notices } = draft;
  return { status: 'applied', writes, movements, notices };
}

export function ruleFor(change: Change): Rule {
  return (draft) => {
    switch (change.entity) {
      case 'folder':
        if (change.op === 'create') return createFolder(draft, change.payload);
        if (change.op === 'update') return updateFolder(draft, change.payload);
        return deleteFolder(draft, change.payload);
      case 'item':
        if (change.op === 'create') return createItem(draft, change.payload);
        if (change.op === 'update') return updateItem(draft, change.payload);
        return deleteItem(draft, change.payload);
      case 'unit':
        return changeUnit(draft, change);
      case 'fieldDef':
        return changeFieldDef(draft, change);
      default:
        return change satisfies never;
    }
  };
}
