/** The server masks a CPF and sends a CNPJ whole. */
export function isCompany({ docMasked }) {
  return docMasked.includes('/');
}

export function describeRecipient({ institution, docMasked }) {
  return [institution, docMasked].filter(Boolean).join(' · ');
}
