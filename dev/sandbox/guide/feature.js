import { getFrontendUrls } from '../../instance/settings.js';
import { getDrivers } from '../drivers/drivers.js';
import { renderCode, renderEmptyState } from '../page/components.js';
import { html } from '../page/html.js';
import { getStaffMembers } from '../staff/staffMembers.js';

function renderFillUpSteps(driver, previewUrl) {
  return html`
    <ol class="steps">
      <li>
        Open the <a href="${previewUrl}" target="_blank">app preview</a> and sign in as
        ${driver.name} with ${renderCode(driver.phone)}
      </li>
      <li>
        Type the code from the <a href="#inbox">inbox</a>, then the PIN ${renderCode(driver.pin)}
      </li>
      <li>
        Tap <strong lang="pt-BR">Abastecer</strong> and
        <strong lang="pt-BR">Ler QR da bomba</strong>, point the camera at a
        <a href="#station">pump</a>, choose an amount and confirm with the PIN.
      </li>
      <li>
        <a href="#fill-ups">Finish the fill-up</a> here. The app shows the receipt and the cashback.
      </li>
    </ol>
  `;
}

function renderConsoleLogin({ email, password }, consoleUrl) {
  return html`
    <p class="empty">
      For the <a href="${consoleUrl}" target="_blank">operations console</a>, use
      ${renderCode(email)} and ${renderCode(password)} with the code from the inbox.
    </p>
  `;
}

function renderGuide(sandbox) {
  const { previewUrl, consoleUrl } = getFrontendUrls(sandbox.settings);
  const [driver] = getDrivers(sandbox).list();
  const [staffMember] = getStaffMembers(sandbox).list();
  if (!driver) return renderEmptyState('There is no demo data. "npm run dev" creates it.');
  return [
    renderFillUpSteps(driver, previewUrl),
    staffMember && renderConsoleLogin(staffMember, consoleUrl),
  ];
}

export default function registerGuide(sandbox) {
  sandbox.pageSections.push({
    id: 'start',
    order: 0,
    title: 'Start here',
    description: 'Pay for a tank of diesel in four steps.',
    renderState: () => renderGuide(sandbox),
  });
}
