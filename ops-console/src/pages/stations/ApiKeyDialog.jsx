import SecretDialog from '../../components/SecretDialog';

export default function ApiKeyDialog({ apiKey, onClose }) {
  return (
    <SecretDialog
      title="Chave de acesso do posto"
      description="Entregue-a, por um canal seguro, a quem cuida do sistema do posto."
      secret={apiKey}
      onClose={onClose}
    />
  );
}
