import { screen } from '@testing-library/react-native';

import { fillField } from '../../../../test-support/fillField';
import { buildAccount } from '../../../../test-support/fixtures';
import { ADDRESS } from '../../../../test-support/onboardingFixtures';
import { takePhoto } from '../../../../test-support/onboardingSteps';
import { pressButton } from '../../../../test-support/pressButton';
import { renderScreen } from '../../../../test-support/renderScreen';

async function renderResubmission() {
  const app = await renderScreen('AccountStatus', {
    account: { kycStatus: 'rejected' },
    responses: {
      'GET /profile': {
        name: 'Marta Prado',
        cpf: '02059650593',
        birthDate: '1984-03-14',
        address: ADDRESS,
      },
      'GET /onboarding/status': { kycStatus: 'rejected', rejectionReason: 'Selfie escura.' },
      'POST /onboarding/resubmission': () => {
        app.server.setResponse('GET /account', buildAccount({ kycStatus: 'pending_review' }));
        return { kycStatus: 'pending_review' };
      },
    },
  });
  await pressButton(app.user, 'Corrigir cadastro');
  return app;
}

async function submitCorrections({ user, server }) {
  await pressButton(user, 'Continuar');
  await pressButton(user, 'Enviar de novo');
  await screen.findByText('Conta em análise');
  return server.getRequests('POST /onboarding/resubmission')[0].body;
}

test('submits a corrected name with the rest of the application', async () => {
  const app = await renderResubmission();
  await pressButton(app.user, /Marta Prado/);
  await fillField(app.user, 'Nome completo', 'Marta Oliveira Prado');

  const { application } = await submitCorrections(app);

  expect(JSON.parse(application)).toEqual({
    name: 'Marta Oliveira Prado',
    cpf: '020.596.505-93',
    birthDate: '1984-03-14',
    address: ADDRESS,
  });
});

test('uploads only the photo that was taken again', async () => {
  const app = await renderResubmission();
  await pressButton(app.user, /Fotos/);
  await takePhoto(app.user, /Selfie/);

  const parts = await submitCorrections(app);

  expect(Object.keys(parts)).toEqual(['application', 'selfie']);
});

test('asks before discarding corrections', async () => {
  const { user } = await renderResubmission();
  await pressButton(user, /Fotos/);
  await takePhoto(user, /Selfie/);
  await pressButton(user, 'Continuar');

  await pressButton(user, 'Voltar');

  expect(await screen.findByText('Sair sem enviar?')).toBeOnTheScreen();
});
