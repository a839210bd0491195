import { common } from './common';
import { folders } from './folders';
import { home } from './home';
import { items } from './items';
import { scan } from './scan';
import { signIn } from './signIn';
import { sync } from './sync';

export const en = { common, folders, home, items, scan, signIn, sync } as const;
