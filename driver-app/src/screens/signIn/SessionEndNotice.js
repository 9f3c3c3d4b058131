import AlertBanner from '../../components/AlertBanner';

const NOTICES = {
  replaced: {
    tone: 'warning',
    title: 'Sua conta foi aberta em outro celular.',
    message: 'Ela funciona em um aparelho por vez. Se não foi você, entre e troque a senha.',
  },
  reported_stolen: {
    tone: 'warning',
    title: 'Este celular foi desconectado.',
    message: 'Recebemos um aviso de perda ou roubo. Entre de novo para usar a conta nele.',
  },
  ended_by_staff: {
    tone: 'warning',
    title: 'Nossa equipe encerrou seu acesso.',
    message: 'Foi por segurança. Entre de novo para continuar.',
  },
  account_closed: {
    title: 'Sua conta foi encerrada.',
    message: 'Quando quiser voltar, é só abrir uma nova.',
  },
};

const DEFAULT_NOTICE = { title: 'Seu acesso expirou.', message: 'Entre de novo para continuar.' };

export default function SessionEndNotice({ endReason }) {
  return <AlertBanner {...(NOTICES[endReason] ?? DEFAULT_NOTICE)} />;
}
