*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--text-body);
  overflow-wrap: break-word;
  accent-color: var(--color-accent-text);
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
p,
dl,
dd,
figure,
ol,
ul,
fieldset,
legend {
  margin: 0;
  padding: 0;
}

ol,
ul {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

h1 {
  font: var(--text-title);
}

h2 {
  font: var(--text-heading);
}

strong {
  font-weight: 600;
}

small {
  display: block;
  color: var(--color-text-secondary);
  font: var(--text-detail);
}

code {
  font: 500 0.93em var(--font-code);
  overflow-wrap: anywhere;
}

a {
  color: var(--color-accent-text);
  font-weight: 600;
  text-decoration-thickness: 1px;
  text-underline-offset: 3px;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

summary {
  width: fit-content;
  padding-block: 6px;
  color: var(--color-accent-text);
  font-weight: 600;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.lucide {
  flex: none;
  width: 1.25em;
  height: 1.25em;
}

.capital-label {
  color: var(--color-text-secondary);
  font: var(--text-label);
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.secondary-text {
  color: var(--color-text-secondary);
}

.unbroken-text {
  white-space: nowrap;
}

.typed-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

@media print {
  body {
    background: none;
  }

  .screen-only {
    display: none !important;
  }
}
