import type { ComponentChildren } from 'preact';

export interface Column<Row> {
  header: string;
  render: (row: Row) => ComponentChildren;
}

/** On a narrow screen each row becomes a block, which the first column heads. */
export function Table<Row>({ columns, rows }: { columns: Column<Row>[]; rows: Row[] }) {
  return (
    <table class="table">
      <thead>
        <tr>
          {columns.map(({ header }) => (
            <th scope="col">{header}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(row => (
          <tr>
            {columns.map(({ header, render }) => (
              <td data-label={header}>
                <div>{render(row) ?? <span class="muted">–</span>}</div>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

interface RecordNameProps {
  name: string;
  href?: string;
  detail?: string | null;
}

/** A table cell with a name, which links to its record, over a line of detail. */
export function RecordName({ name, href, detail }: RecordNameProps) {
  return (
    <>
      {href ? (
        <a class="record-link" href={href}>
          {name}
        </a>
      ) : (
        name
      )}
      {detail && <small>{detail}</small>}
    </>
  );
}
