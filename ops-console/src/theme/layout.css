.stack,
.section-stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--gap);
}

.section-stack {
  gap: var(--gap-section);
}

.row,
.split-row,
.action-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px var(--gap);
  min-width: 0;

  > * {
    max-width: 100%;
  }
}

.split-row {
  justify-content: space-between;
}

.action-row {
  justify-content: end;
  margin-left: auto;
}

.two-columns,
.main-and-aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gap-section);
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  align-items: start;
  gap: 16px var(--gap);
}

@media (width >= 1100px) {
  .two-columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .main-and-aside {
    grid-template-columns: minmax(0, 1fr) minmax(320px, 36%);
  }
}
