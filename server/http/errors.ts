import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { describeRemarks, type MessageCode, type Remark } from '@/core/messages';

/** A refusal whose message is fit to show. Anything else that is thrown is a server fault. */
export class HttpError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  get body(): { error: { code: string; message: string } } {
    return { error: { code: this.code, message: this.message } };
  }
}

const STATUS_OF: Partial<Record<MessageCode, ContentfulStatusCode>> = {
  invalid: 400,
  wrong_field_type: 400,
  forbidden: 403,
  not_found: 404,
  item_deleted: 404,
  folder_deleted: 404,
};

export function refusalError(refusal: Remark): HttpError {
  return new HttpError(STATUS_OF[refusal.code] ?? 409, refusal.code, describeRemarks([refusal]));
}

export function notFound(): HttpError {
  return refusalError({ code: 'not_found' });
}
