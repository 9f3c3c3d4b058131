@page {
  size: A4;
  margin: 10mm;
}

.qr-sheet {
  display: grid;
  grid-template-columns: repeat(auto-fill, 92mm);
  gap: 4mm;

  > section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: center;
    justify-items: center;
    min-height: 130mm;
    padding: 6mm;
    border: 1px dashed var(--color-input-border);
    border-radius: var(--radius-card);
    background: var(--color-surface);
    text-align: center;
    break-inside: avoid;
  }

  h2 {
    margin-top: 5mm;
    font-size: 2.5rem;
  }

  code {
    margin-bottom: 3mm;
    font-size: 2rem;
  }
}
