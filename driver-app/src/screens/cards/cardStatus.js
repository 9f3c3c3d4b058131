export function isActivated({ status }) {
  return status === 'active' || status === 'frozen';
}
