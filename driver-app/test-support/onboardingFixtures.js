import { buildAccount, SERVER_TIME } from './fixtures';
import { renderScreen } from './renderScreen';

export const TERMS = {
  version: '2027-01',
  documents: [
    {
      id: 'terms',
      title: 'Termos de uso',
      sections: [{ heading: 'Tarifas', body: 'Não há tarifas.' }],
    },
    {
      id: 'privacy',
      title: 'Aviso de privacidade',
      sections: [{ heading: 'Fotos', body: 'Só a equipe vê.' }],
    },
  ],
  support: { phone: '0800 000 0163', email: 'ajuda@trecho.example' },
};

export const ADDRESS = {
  cep: '78705-000',
  street: 'Avenida Bandeirantes',
  number: '120',
  complement: '',
  district: 'Centro',
  city: 'Rondonópolis',
  uf: 'MT',
};

const COMPLETE_DRAFT = {
  phone: '(66) 99000-0142',
  email: 'marta@example.com',
  name: 'Marta Oliveira Prado',
  cpf: '020.596.505-93',
  birthDate: '14/03/1984',
  address: ADDRESS,
  photoIds: { selfie: 'first/selfie.png', document: 'first/document.png' },
};

/** Opens onboarding at `stepName`, with both contacts verified and the other steps filled in. */
export function renderOnboardingStep(stepName, { draft, responses, ...options } = {}) {
  return renderScreen('Onboarding', {
    isSignedIn: false,
    responses: {
      'GET /terms': TERMS,
      'GET /account': buildAccount({ kycStatus: 'pending_review' }),
      'GET /onboarding/status': { kycStatus: 'pending_review', submittedAt: SERVER_TIME },
      'POST /onboarding': { token: 'full-token' },
      ...responses,
    },
    async prepareServices({ stores }) {
      const verifiedContacts = [COMPLETE_DRAFT.phone, COMPLETE_DRAFT.email];
      await stores.session.setState({
        token: 'limited-token',
        nextStep: 'onboarding',
        verifiedContacts,
      });
      await stores.onboardingDraft.setState({ ...COMPLETE_DRAFT, stepName, ...draft });
    },
    ...options,
  });
}
