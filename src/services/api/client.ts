import { type AxiosAdapter, type AxiosRequestConfig, create, isAxiosError } from 'axios';
import type * as z from 'zod';

import { errorReplySchema } from '@/core/protocol';

const TIMEOUT_MS = 40_000;

/** A call that failed. `status` is null when no Stockroom server answered. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly body?: unknown,
  ) {
    super(message);
  }
}

export interface ApiClient {
  /** Calls a route under `/api` and checks the reply. Rejects with an ApiError. */
  call<Schema extends z.ZodType>(
    schema: Schema,
    request: AxiosRequestConfig,
  ): Promise<z.output<Schema>>;
}

interface ClientOptions {
  serverUrl: string;
  token?: string;
  onSignedOut?: () => void;
  /** Replaces the network. */
  adapter?: AxiosAdapter;
}

export function createApiClient({
  serverUrl,
  token,
  onSignedOut,
  adapter,
}: ClientOptions): ApiClient {
  const http = create({
    baseURL: `${serverUrl}/api`,
    // The token must never follow an address that came from a reply.
    allowAbsoluteUrls: false,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    ...(adapter && { adapter }),
  });

  return {
    async call(schema, request) {
      const { data } = await http.request<unknown>(request).catch((thrown: unknown) => {
        const error = toApiError(thrown);
        if (error.code === 'unauthorized') onSignedOut?.();
        throw error;
      });
      const reply = schema.safeParse(data);
      if (!reply.success) throw new ApiError(null, 'unreadable', reply.error.message);
      return reply.data;
    },
  };
}

/** Only our own error shape counts as a verdict: a proxy's 404 page must not pass for one. */
function toApiError(thrown: unknown): ApiError {
  const response = isAxiosError(thrown) ? thrown.response : undefined;
  const reply = errorReplySchema.safeParse(response?.data);
  if (!response || !reply.success) {
    return new ApiError(null, response ? 'unreadable' : 'unreachable', String(thrown));
  }
  const { code, message } = reply.data.error;
  return new ApiError(response.status, code, message, response.data);
}
