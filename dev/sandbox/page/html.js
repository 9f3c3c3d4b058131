import escapeHtml from 'escape-html';

class Markup extends String {}

function renderValue(value) {
  if (value instanceof Markup) return value;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value == null || value === false ? '' : escapeHtml(value);
}

/** Template tag that escapes every value except the result of another `html` template. */
function buildMarkup(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

// Prettier and editors treat a template as HTML only when its tag is named `html`.
export { buildMarkup as html };
