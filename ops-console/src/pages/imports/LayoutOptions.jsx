import Select from '../../components/Select';

const HEADER_ROW_CHOICE_COUNT = 20;

/** Overrides the detected sheet and header row. Either change discards the column corrections. */
export default function LayoutOptions({
  mapping: { sheetName, sheetNames, headerRowNumber },
  onChange,
}) {
  const rowCount = Math.max(HEADER_ROW_CHOICE_COUNT, headerRowNumber);
  const changeLayout = (layout) => onChange({ ...layout, columns: {}, excludedRowNumbers: [] });

  return (
    <>
      {sheetNames.length > 1 && (
        <Select
          aria-label="Aba"
          value={sheetName}
          onChange={(event) =>
            changeLayout({ sheetName: event.target.value, headerRowNumber: null })
          }
        >
          {sheetNames.map((name) => (
            <option key={name} value={name}>
              Aba {name}
            </option>
          ))}
        </Select>
      )}
      <Select
        aria-label="Cabeçalho"
        value={headerRowNumber}
        onChange={(event) => changeLayout({ headerRowNumber: Number(event.target.value) })}
      >
        <option value={0}>Sem cabeçalho</option>
        {Array.from({ length: rowCount }, (_, index) => (
          <option key={index} value={index + 1}>
            Cabeçalho na linha {index + 1}
          </option>
        ))}
      </Select>
    </>
  );
}
