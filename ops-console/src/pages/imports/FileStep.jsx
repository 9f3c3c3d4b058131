import './FileStep.css';

import { Download, FileSpreadsheet, Upload } from 'lucide-react';
import { useState } from 'react';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Panel from '../../components/Panel';
import { saveFile } from '../../utils/saveFile';
import FileButton from './FileButton';
import { IMPORT_FIELD_LABELS, IMPORT_KINDS } from './importKinds';

const BYTE_ORDER_MARK = '\ufeff';
const ATOMICITY_RULE = {
  'Tudo ou nada': 'Você confere uma prévia antes. Se houver erro, nenhuma linha é salva.',
};

export default function FileStep({ kind, onSelect }) {
  const { fields, pluralNoun, rules } = IMPORT_KINDS[kind];
  const [isDragging, setIsDragging] = useState(false);

  function saveTemplate() {
    const header = fields.map((field) => IMPORT_FIELD_LABELS[field]).join(';');
    saveFile(new Blob([BYTE_ORDER_MARK, header, '\r\n']), `modelo-${pluralNoun}.csv`);
  }

  function acceptDrag(event) {
    event.preventDefault();
    setIsDragging(true);
  }

  function receiveDrop(event) {
    event.preventDefault();
    setIsDragging(false);
    const [file] = event.dataTransfer.files;
    if (file) onSelect(file);
  }

  return (
    <>
      <div
        className="drop-area"
        data-dragging={isDragging}
        onDragOver={acceptDrag}
        onDragLeave={() => setIsDragging(false)}
        onDrop={receiveDrop}
      >
        <EmptyState
          icon={FileSpreadsheet}
          title="Arraste a planilha para cá"
          description="CSV ou XLSX, do jeito que o Excel salvou, com até 25 MB e 100.000 linhas."
        >
          <Button icon={Download} onClick={saveTemplate}>
            Baixar modelo
          </Button>
          <FileButton variant="primary" icon={Upload} onSelect={onSelect}>
            Escolher arquivo
          </FileButton>
        </EmptyState>
      </div>
      <Panel>
        <dl className="field-row">
          {Object.entries({ ...rules, ...ATOMICITY_RULE }).map(([title, text]) => (
            <div key={title}>
              <dt>
                <strong>{title}</strong>
              </dt>
              <dd className="secondary-text">{text}</dd>
            </div>
          ))}
        </dl>
      </Panel>
    </>
  );
}
