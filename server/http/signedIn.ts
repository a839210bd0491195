import type { Hono, MiddlewareHandler } from 'hono';

import { findSessionUser } from '../accounts/sessions';
import type { Backend } from '../backend';
import { HttpError } from './errors';

export interface SignedIn {
  Variables: { userId: string; token: string };
}

/** Routes that are reached only with a valid token. */
export type Routes = Hono<SignedIn>;

export function requireSignIn({ db }: Backend): MiddlewareHandler<SignedIn> {
  return async (c, next) => {
    const token = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
    const userId = token && (await findSessionUser(db, token));
    if (!token || !userId) throw new HttpError(401, 'unauthorized', 'Sign in to continue.');
    c.set('userId', userId);
    c.set('token', token);
    await next();
  };
}
