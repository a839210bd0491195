import AsyncStorage from '@react-native-async-storage/async-storage';

import { openPageStore } from '@/db/pageStore';

import { newId } from './newId';
import type { Device } from './session';

export const thisDevice: Device = { keyValues: AsyncStorage, openPageStore, newId };
