import Button from './Button';
import Dialog from './Dialog';

export default function DiscardDialog({ onDiscard, onClose }) {
  return (
    <Dialog
      title="Descartar o que você preencheu?"
      description="Ainda não foi salvo e será perdido."
      onClose={onClose}
    >
      <div className="action-row">
        <Button onClick={onClose}>Continuar editando</Button>
        <Button variant="danger" onClick={onDiscard}>
          Descartar
        </Button>
      </div>
    </Dialog>
  );
}
