import type { StorageService } from '~common/services/storageService';
import type { SiteRecords } from '~features/Site/siteRecords';

import type { CachedSite } from './cacheActions';

const ENTRY_KEY = 'siteCache';

/** Increase when the shape of `CachedSite` changes; an entry of another version is ignored. */
const FORMAT_VERSION = 1;

/** Android cannot read a stored value above 2 MB, so each of these has its own key. */
const LARGE_TABLES = ['spaces', 'units', 'devices'] as const;

type LargeTable = (typeof LARGE_TABLES)[number];

interface CacheEntry {
  formatVersion: number;
  accountEmail: string;
  site: Omit<CachedSite, 'records'> & { records: Omit<SiteRecords, LargeTable> };
}

const getTableKey = (table: LargeTable) => `${ENTRY_KEY}:${table}`;

export async function writeCache(storage: StorageService, accountEmail: string, site: CachedSite) {
  const { spaces, units, devices, ...records } = site.records;
  const entry: CacheEntry = {
    formatVersion: FORMAT_VERSION,
    accountEmail,
    site: { ...site, records },
  };
  // Issued together, so that an erasure at sign-out is queued behind all of them.
  await Promise.all([
    ...LARGE_TABLES.map(table => storage.write(getTableKey(table), site.records[table])),
    storage.write(ENTRY_KEY, entry),
  ]);
}

/** Returns null unless the cache is complete and belongs to `accountEmail`. */
export async function readCache(
  storage: StorageService,
  accountEmail: string
): Promise<CachedSite | null> {
  const [entry, spaces, units, devices] = await Promise.all([
    storage.read<CacheEntry>(ENTRY_KEY),
    storage.read<SiteRecords['spaces']>(getTableKey('spaces')),
    storage.read<SiteRecords['units']>(getTableKey('units')),
    storage.read<SiteRecords['devices']>(getTableKey('devices')),
  ]);
  if (entry?.formatVersion !== FORMAT_VERSION || entry.accountEmail !== accountEmail) return null;
  if (!spaces || !units || !devices) return null;
  return { ...entry.site, records: { ...entry.site.records, spaces, units, devices } };
}

export async function eraseCache(storage: StorageService) {
  await Promise.all([ENTRY_KEY, ...LARGE_TABLES.map(getTableKey)].map(key => storage.remove(key)));
}
