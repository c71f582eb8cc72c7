.table {
  width: calc(100% + 2 * var(--card-padding));
  margin-inline: calc(-1 * var(--card-padding));
  border-collapse: collapse;
}
.table th {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 500;
  text-align: start;
  white-space: nowrap;
}
.table tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}
.table tbody tr:has(.record-link):hover {
  background: color-mix(in srgb, var(--raised-surface) 55%, var(--surface));
}

.record-link {
  font-weight: 500;
  text-decoration: none;
}

/* The whole row opens its record; the row's other controls stay above that area. */
.record-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.table :is(.button, a:not(.record-link)) {
  position: relative;
  z-index: 1;
}

.search {
  display: flex;
  gap: 10px;
  max-width: 32rem;
}
.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}

@media (width >= 45rem) {
  .table :is(th, td) {
    padding: 11px 12px;
  }
  .table td {
    min-width: 6rem;
  }
  .table td:has(.topics) {
    width: 55%;
  }
  .table tr:has(code) td {
    vertical-align: baseline;
  }
  .table tr:has(.topics) td:first-child {
    width: 19%;
  }
  .table :is(th, td):first-child {
    padding-left: var(--card-padding);
  }
  .table :is(th, td):last-child {
    padding-right: var(--card-padding);
  }
}

@media (width < 45rem) {
  /* Only the icon remains, so that the field has room for its placeholder. */
  .search .button {
    gap: 0;
    padding: 0 11px;
    font-size: 0;
  }
  .table:first-child tr:first-child {
    padding-top: 0;
    border: 0;
  }
  .table thead {
    display: none;
  }
  .table tr {
    display: grid;
    gap: 4px;
    padding: 12px var(--card-padding);
  }
  .table td {
    display: grid;
    grid-template-columns: 6.5rem 1fr;
    align-items: baseline;
    gap: 10px;
    padding: 0;
  }
  .table td::before {
    color: var(--muted);
    font-size: 0.8125rem;
    content: attr(data-label);
  }
  .table td:is(:first-child, :has(code)) {
    grid-template-columns: 1fr;
    gap: 2px;
  }
  .table td:first-child {
    font-weight: 500;
  }
  .table td:first-child::before {
    content: none;
  }
}
