import './DataTable.css';

const getId = (row) => row.id;

/**
 * Each column is `{header, renderCell, align?}`. `totalRow` is rendered like a row, at the foot.
 * A table that `isDense` has smaller text, and scrolls within its own focusable region.
 */
export default function DataTable({
  label,
  columns,
  rows,
  totalRow,
  isDense = false,
  getRowKey = getId,
}) {
  const renderCells = (row) =>
    columns.map(({ header, align, renderCell }) => (
      <td key={header} data-align={align}>
        {renderCell(row)}
      </td>
    ));

  return (
    <div
      className="data-table"
      data-dense={isDense}
      {...(isDense && { role: 'region', 'aria-label': label, tabIndex: 0 })}
    >
      <table aria-label={label}>
        <thead>
          <tr>
            {columns.map(({ header, align }) => (
              <th key={header} scope="col" className="capital-label" data-align={align}>
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={getRowKey(row, index)}>{renderCells(row)}</tr>
          ))}
        </tbody>
        {totalRow && (
          <tfoot>
            <tr>{renderCells(totalRow)}</tr>
          </tfoot>
        )}
      </table>
    </div>
  );
}
