export function capitaliseText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstName(fullName) {
  return fullName.trim().split(/\s+/)[0];
}

/** Drops case, accents, spaces and punctuation, so that "br163" matches "BR-163". */
export function normaliseSearchText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}
