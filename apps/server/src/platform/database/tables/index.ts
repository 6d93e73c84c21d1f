import type { ImportingTables } from './importing';
import type { OrdersTables } from './orders';
import type { PeopleTables } from './people';
import type { PlatformTables } from './platform';
import type { SearchTables } from './search';
import type { StoreTables } from './store';

export type Tables = PlatformTables &
  StoreTables &
  PeopleTables &
  OrdersTables &
  SearchTables &
  ImportingTables;
