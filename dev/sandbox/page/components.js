import { html } from './html.js';

// The page multiplies a typed number by `scale`, so the control API receives integers.
const NUMBER_SCALES = { integer: 1, cents: 100, millilitres: 1000 };

export const AMOUNT_FIELD = { name: 'amountCents', label: 'Amount (R$)', type: 'cents' };

function renderOption(option, selectedValue) {
  const selected = option.value === selectedValue && 'selected';
  return html`<option value="${JSON.stringify(option.value)}" ${selected}>${option.label}</option>`;
}

function renderInput({ name, type = 'text', value, options, isOptional }) {
  const required = !isOptional && 'required';
  if (type === 'select') {
    return html`<select name="${name}" ${required}>
      ${options.map((option) => renderOption(option, value))}
    </select>`;
  }
  const scale = NUMBER_SCALES[type];
  if (!scale) return html`<input name="${name}" type="${type}" value="${value}" ${required} />`;
  return html`<input
    name="${name}"
    type="number"
    min="0"
    step="${1 / scale}"
    data-scale="${scale}"
    value="${value != null && value / scale}"
    ${required}
  />`;
}

/**
 * Renders a form that posts `body` and its fields as JSON to `/control{path}`. A field is
 * `{name, label, type, value, options, isOptional}`, where `type` is `text`, `date`, `select`,
 * `integer`, `cents` (typed in reais) or `millilitres` (typed in litres).
 */
export function renderForm({ path, submitLabel, fields, body = {}, isSecondary = false }) {
  return html`
    <form class="fields" data-path="${path}" data-body="${JSON.stringify(body)}">
      ${fields.map((field) => html`<label>${field.label}${renderInput(field)}</label>`)}
      <button class="${!isSecondary && 'primary'}">${submitLabel}</button>
    </form>
  `;
}

/** Renders a button that posts `body` as JSON to `/control{path}`. */
export function renderButton({ label, path, body = {} }) {
  return html`
    <form class="inline" data-path="${path}" data-body="${JSON.stringify(body)}">
      <button>${label}</button>
    </form>
  `;
}

export function renderEmptyState(text) {
  return html`<p class="empty">${text}</p>`;
}

/** Renders `rows`, each an array of cells, or `emptyText` when there are none. */
export function renderTable({ headings, rows, emptyText }) {
  if (rows.length === 0) return renderEmptyState(emptyText);
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`
    <table>
      <tr>
        ${headings.map((heading) => (heading ? html`<th>${heading}</th>` : html`<td></td>`))}
      </tr>
      ${rows.map(renderRow)}
    </table>
  `;
}

/** `tone` is `neutral`, `success`, `warning` or `danger`. */
export function renderTag(label, tone = 'neutral') {
  return html`<span class="tag ${tone}">${label}</span>`;
}

/** Renders `value` in a monospace font; a click copies it. */
export function renderCode(value) {
  return html`<button class="code" data-copy="${value}" title="Copy">${value}</button>`;
}

/** Renders `text` as a bwip-js symbology: `qrcode`, or `interleaved2of5` for a boleto. */
export function renderBarcode({ symbology, text, label }) {
  const query = new URLSearchParams({ symbology, text });
  return html`<img class="barcode ${symbology}" src="/barcode.svg?${query}" alt="${label}" />`;
}
