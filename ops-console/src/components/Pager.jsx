import { ChevronLeft, ChevronRight } from 'lucide-react';

import { formatInteger } from '../utils/numbers';
import Button from './Button';

export default function Pager({ offset, itemCount, totalCount, onPrevious, onNext }) {
  if (!onPrevious && !onNext && !totalCount) return null;

  return (
    <nav className="split-row" aria-label="Páginas">
      <small aria-live="polite">
        {itemCount > 0 && `${formatInteger(offset + 1)}–${formatInteger(offset + itemCount)}`}
        {itemCount > 0 && totalCount > 0 && ` de ${formatInteger(totalCount)}`}
      </small>
      <div className="row">
        <Button
          size="icon"
          icon={ChevronLeft}
          aria-label="Página anterior"
          isDisabled={!onPrevious}
          onClick={onPrevious}
        />
        <Button
          size="icon"
          icon={ChevronRight}
          aria-label="Próxima página"
          isDisabled={!onNext}
          onClick={onNext}
        />
      </div>
    </nav>
  );
}
