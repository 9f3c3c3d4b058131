const REFRESH_INTERVAL_MS = 1500;

const renderedMarkup = new Map();

const getFieldKey = (field) => `${field.form.dataset.path} ${field.name}`;

/** Replaces the content of `container`, and keeps the values that were typed and the focus. */
function replaceContent(container, markup) {
  const previousFields = [...container.querySelectorAll('[data-edited], [name]:focus')];
  const focusedField = document.activeElement;
  container.innerHTML = markup;
  for (const field of container.querySelectorAll('[name]')) {
    const previous = previousFields.find((item) => getFieldKey(item) === getFieldKey(field));
    if (!previous) continue;
    field.value = previous.value;
    field.toggleAttribute('data-edited', true);
    if (previous === focusedField) field.focus();
  }
}

async function refreshFragments() {
  const response = await fetch('/fragments').catch(() => null);
  document.getElementById('connection-error').hidden = Boolean(response?.ok);
  if (!response?.ok) return;
  for (const [id, markup] of Object.entries(await response.json())) {
    if (renderedMarkup.get(id) === markup) continue;
    renderedMarkup.set(id, markup);
    replaceContent(document.getElementById(id), markup);
  }
}

function readFieldValue(field) {
  if (field.tagName === 'SELECT') return JSON.parse(field.value);
  return field.dataset.scale ? Math.round(field.valueAsNumber * field.dataset.scale) : field.value;
}

function readFormBody(form) {
  const body = JSON.parse(form.dataset.body);
  for (const field of form.querySelectorAll('[name]')) {
    if (field.value !== '') body[field.name] = readFieldValue(field);
  }
  return body;
}

function showResult(output, tone, text) {
  output.className = tone;
  output.textContent = text;
}

async function submitForm(event) {
  event.preventDefault();
  const { target: form, submitter: button } = event;
  const output = form.closest('section').querySelector('output');
  button.disabled = true;
  try {
    const response = await fetch(`/control${form.dataset.path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(readFormBody(form)),
    });
    const result = response.status === 204 ? {} : await response.json();
    if (!response.ok) throw new Error(result.detail);
    const isRefused = result.accepted === false || result.approved === false;
    if (isRefused) throw new Error(result.reason ?? 'refused by the server');
    showResult(output, 'success', `${button.textContent}: done.`);
  } catch (error) {
    showResult(output, 'danger', `${button.textContent}: ${error.message}`);
  } finally {
    button.disabled = false;
  }
  await refreshFragments();
}

async function copyCode({ target }) {
  if (!target.dataset.copy) return;
  await navigator.clipboard.writeText(target.dataset.copy);
  showResult(target.closest('section').querySelector('output'), 'success', 'Copied.');
}

document.addEventListener('submit', submitForm);
document.addEventListener('click', copyCode);
document.addEventListener('input', ({ target }) => target.toggleAttribute('data-edited', true));
setInterval(() => document.hidden || refreshFragments(), REFRESH_INTERVAL_MS);
refreshFragments();
