import * as z from 'zod';

import { type SignInReply, signInReplySchema } from '@/core/protocol';

import type { ApiClient } from './client';

interface Credentials {
  email: string;
  password: string;
}

export function postSignIn(api: ApiClient, data: Credentials): Promise<SignInReply> {
  return api.call(signInReplySchema, { method: 'post', url: '/auth/session', data });
}

export function postSignUp(
  api: ApiClient,
  data: Credentials & { displayName: string },
): Promise<SignInReply> {
  return api.call(signInReplySchema, { method: 'post', url: '/auth/account', data });
}

export async function postSignOut(api: ApiClient): Promise<void> {
  await api.call(z.unknown(), { method: 'delete', url: '/auth/session', timeout: 3_000 });
}
