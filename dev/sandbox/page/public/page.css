@import '/fonts/inter/latin-400.css';
@import '/fonts/inter/latin-700.css';
@import '/fonts/jetbrains-mono/latin-500.css';
@import '/fonts/space-grotesk/latin-700.css';

:root {
  --background: #f6f4ef;
  --surface: #ffffff;
  --surface-muted: #ebe8e0;
  --surface-inverse: #1a1c20;
  --border: #e7e4db;
  --divider: #f0ede7;
  --input-border: #787e8c;
  --text: #1a1c20;
  --text-secondary: #5b606c;
  --text-on-inverse: #c7cad1;
  --accent: #ff7a1a;
  --accent-pressed: #e5650a;
  --accent-text: #a84a06;
  --accent-tint: #fff1e4;
  --heading-font: 'Space Grotesk', sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-columns: 248px minmax(0, 1000px);
  background: var(--background);
  color: var(--text);
  font:
    15px/22px Inter,
    sans-serif;
}

a {
  color: var(--accent-text);
  font-weight: 700;
}

small {
  display: block;
  color: var(--text-secondary);
  font:
    13px/19px Inter,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  position: sticky;
  top: 0;
  height: 100vh;
  padding: 28px 20px;
  overflow-y: auto;
  background: var(--surface-inverse);
  color: var(--text-on-inverse);
  font-size: 14px;

  h1 {
    display: flex;
    align-items: center;
    gap: 10px;
    margin-bottom: 12px;
    color: var(--surface);
    font: 700 24px/30px var(--heading-font);
  }

  img {
    width: 34px;
  }

  nav {
    display: grid;
    margin: 20px -12px 0;
  }

  a {
    padding: 10px 12px;
    border-radius: 10px;
    color: var(--surface);
    text-decoration: none;
  }

  a:hover {
    background: var(--accent);
    color: var(--text);
  }
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
  padding: 28px;
}

section {
  padding: 20px 24px;
  border: 1.5px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  scroll-margin-top: 16px;
}

h2 {
  font: 700 21px/27px var(--heading-font);
}

h3 {
  font: 700 16px/22px var(--heading-font);
}

.description {
  margin-top: 2px;
  color: var(--text-secondary);
}

.fragment {
  display: grid;
  gap: 12px;
  margin: 12px -4px -4px;
  padding: 4px;
  overflow-x: auto;
}

.fragment > form:not(.inline) + form {
  padding-top: 12px;
  border-top: 1.5px solid var(--divider);
}

.fragment:empty,
output:empty {
  display: none;
}

.figure {
  font: 700 22px/28px var(--heading-font);
}

.empty {
  padding: 16px;
  border-radius: 12px;
  background: var(--background);
  color: var(--text-secondary);
}

.summary {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;

  .tag {
    vertical-align: middle;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 12px;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
  gap: 12px;
}

.card {
  display: grid;
  gap: 10px;
  align-content: start;
  padding: 16px;
  border: 1.5px solid var(--border);
  border-radius: 14px;
}

.cards .card {
  justify-items: center;
  text-align: center;
}

.card.highlighted {
  border-color: var(--accent-pressed);
  background: var(--accent-tint);
}

.steps {
  display: grid;
  gap: 8px;
  padding-left: 22px;
}

.steps ::marker {
  color: var(--accent-text);
  font-weight: 700;
}

.barcode {
  width: 100%;
  max-width: 560px;
  padding: 8px 24px;
  background: var(--surface);
}

.barcode.qrcode {
  width: 148px;
  padding: 8px;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th {
  color: var(--text-secondary);
  font-size: 12px;
  letter-spacing: 0.05em;
  text-align: left;
  text-transform: uppercase;
}

th,
td {
  padding: 8px 16px 8px 0;
}

tr + tr {
  border-top: 1.5px solid var(--divider);
}

.fields,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  align-items: end;
}

.inline {
  display: inline-block;
}

label {
  display: grid;
  flex: 1 1 220px;
  gap: 4px;
  max-width: 320px;
  font-size: 13px;
  font-weight: 700;
}

input,
select,
button {
  height: 42px;
  padding: 0 12px;
  border: 1.5px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font:
    15px Inter,
    sans-serif;
}

input,
select {
  width: 100%;
}

select {
  padding-right: 36px;
  background: var(--surface) url('/chevron.svg') no-repeat right 12px center;
  appearance: none;
}

button {
  padding: 0 16px;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    background: var(--surface-muted);
  }

  &:disabled {
    opacity: 0.5;
    cursor: progress;
  }

  &.primary {
    border-color: transparent;
    background: var(--accent);
  }

  &.primary:hover {
    background: var(--accent-pressed);
  }

  &.code {
    height: auto;
    min-width: 10ch;
    padding: 3px 8px;
    border: 0;
    border-radius: 8px;
    background: var(--surface-muted);
    font:
      500 14px/20px 'JetBrains Mono',
      monospace;
    white-space: normal;
    overflow-wrap: anywhere;
    cursor: copy;
  }
}

.tag {
  padding: 3px 10px;
  border-radius: 99px;
  font:
    700 12px/18px Inter,
    sans-serif;
  text-transform: capitalize;
  white-space: nowrap;
}

output,
#connection-error {
  padding: 10px 14px;
  border-radius: 12px;
}

output {
  display: block;
  margin-top: 14px;
}

.neutral {
  background: var(--surface-muted);
}

.success {
  background: #e6f5ef;
  color: #065f46;
}

.warning {
  background: #fdf3df;
  color: #7a5108;
}

.danger,
#connection-error {
  background: #fdecea;
  color: #a5312c;
}

@media (width < 800px) {
  body {
    display: block;
  }

  header {
    position: static;
    height: auto;
  }

  header nav {
    display: none;
  }

  main {
    padding: 12px;
  }
}
