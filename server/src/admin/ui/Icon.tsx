const CIRCLE = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18z';

/** Stroked paths on a 24 × 24 grid. */
const ICON_PATHS = {
  overview: 'M4 4h6v8H4zM14 4h6v4h-6zM14 12h6v8h-6zM4 16h6v4H4z',
  site: 'M3 21h18M5 21V4h10v17M15 10h4v11M9 8h2M9 12h2M9 16h2',
  space: 'M10 20H4V4h16v16h-6M4 12h5M12 4v5M16 12h4',
  hub: 'M3 14h18v6H3zM7 17h.01M11 17h.01M16 14v-3M13.5 8a3.5 3.5 0 0 1 5 0M11 5.5a7 7 0 0 1 10 0',
  sensor: 'M9.5 14V5.5a2.5 2.5 0 0 1 5 0V14a4.2 4.2 0 1 1-5 0zM12 10v7',
  controller: 'M7 3h10v18H7zM10 7h4M12 12h.01M10 16h.01M14 16h.01',
  unit: 'M3 5h18v8H3zM7 10h10M8 16l-1 4M12 16v4M16 16l1 4',
  preset: 'M4 7h9M17 7h3M15 4.5v5M4 17h3M11 17h9M9 14.5v5',
  schedule: 'M4 6h16v14H4zM4 10h16M8 3v4M16 3v4M8 14h3',
  autoMode: 'M10 6l2 5.5 5.5 2-5.5 2-2 5.5-2-5.5-5.5-2 5.5-2zM18 3v5M15.5 5.5h5',
  account: 'M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM4.5 20c1-3.3 3.8-5 7.5-5s6.5 1.7 7.5 5',
  log: 'M9 6h11M9 12h11M9 18h11M4.5 6h.01M4.5 12h.01M4.5 18h.01',
  download: 'M12 4v11M7.5 11l4.5 4.5 4.5-4.5M5 20h14',
  upload: 'M12 16V5M7.5 9l4.5-4.5L16.5 9M5 20h14',
  edit: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  delete: 'M4 7h16M9 7V4h6v3M6.5 7l1 13h9l1-13',
  key: 'M8 11a4.5 4.5 0 1 0 0 9 4.5 4.5 0 0 0 0-9zM11.5 12.5L20 4M16.5 7.5l3 3',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  refresh: 'M19.5 13a7.5 7.5 0 1 1-1.7-5.8L20 9.5M20 4.5v5h-5',
  search: 'M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14zM16 16l4.5 4.5',
  add: 'M12 5v14M5 12h14',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  back: 'M14.5 6l-6 6 6 6',
  menu: 'M4 7h16M4 12h16M4 17h16',
  signOut: 'M10 4H5v16h5M10 12h10M16 8l4 4-4 4',
  language: `${CIRCLE}M3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18`,
  alert: `${CIRCLE}M12 7.5v5.5M12 16.5h.01`,
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }) {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
