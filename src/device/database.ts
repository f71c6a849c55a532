import type { Driver } from '@/data/driver';

import { openSqliteDriver } from './sqlite-driver';
import type { OpenDriverOptions } from './types';

export const openDriver: (options: OpenDriverOptions) => Promise<Driver> = () => openSqliteDriver('WAL');
