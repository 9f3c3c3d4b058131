const timeZone = 'America/Sao_Paulo';

export function formatCents(cents) {
  return (cents / 100).toLocaleString('pt-BR', { style: 'currency', currency: 'BRL' });
}

export function formatLitres(litresMilli) {
  return `${(litresMilli / 1000).toLocaleString('pt-BR', { minimumFractionDigits: 3 })} L`;
}

export function formatTime(instant) {
  return new Date(instant).toLocaleTimeString('en-GB', { timeZone });
}

export function formatDateTime(instant) {
  const options = { timeZone, dateStyle: 'full', timeStyle: 'short' };
  return new Date(instant).toLocaleString('en-GB', options);
}
