import type { MessageCode, MessageParams, Remark } from '../messages';
import type { Draft } from './types';

/** Not an Error: a refusal is an ordinary outcome, and needs no stack trace. */
export class Refusal {
  constructor(readonly remark: Remark) {}
}

export function refuse(code: MessageCode, params?: MessageParams): never {
  throw new Refusal(params ? { code, params } : { code });
}

/** Lets a queued change go on with a notice where a direct one is refused. */
export function concede(draft: Draft, notice: Remark, refusal: Remark): void {
  if (!draft.author.queued) throw new Refusal(refusal);
  draft.notices.push(notice);
}
