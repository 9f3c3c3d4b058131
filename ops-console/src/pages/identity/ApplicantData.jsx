import { useMutation } from '@tanstack/react-query';

import { revealPersonalData } from '../../api/drivers';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import KeyValueList from '../../components/KeyValueList';
import { formatCalendarDate } from '../../utils/dates';
import { formatCity } from '../../utils/text';

export default function ApplicantData({ review: { driver, attemptNumber } }) {
  const reveal = useMutation({
    mutationFn: () => revealPersonalData(driver.accountId, 'Análise de identidade'),
  });
  const toggleCpf = () => (reveal.data ? reveal.reset() : reveal.mutate());

  return (
    <>
      <KeyValueList
        entries={{
          CPF: (
            <span className="action-row">
              {reveal.data?.cpf ?? driver.cpfMasked}
              <Button variant="link" isPending={reveal.isPending} onClick={toggleCpf}>
                {reveal.data ? 'Ocultar' : 'Mostrar'}
              </Button>
            </span>
          ),
          Nascimento: `${formatCalendarDate(driver.birthDate)} (${driver.age} anos)`,
          Cidade: formatCity(driver),
          Tentativa: `${attemptNumber}ª`,
        }}
      />
      <ErrorBanner error={reveal.error} />
    </>
  );
}
