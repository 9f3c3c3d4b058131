import AlertBanner from '../../components/AlertBanner';
import { formatList } from '../../utils/text';

export default function SetupBanner({ station }) {
  const missingSteps = [
    !station.isEnabled && 'reativar o posto',
    !(station.dieselS10Cents && station.dieselS500Cents) && 'informar os dois preços',
    !station.apiKeyCreatedAt && 'gerar a chave de acesso',
    station.pumps.length === 0 && 'adicionar as bombas',
  ].filter(Boolean);
  if (missingSteps.length === 0) return null;

  return (
    <AlertBanner tone="warning" title="Os motoristas não conseguem abastecer aqui">
      Falta {formatList(missingSteps)}.
    </AlertBanner>
  );
}
