import { formatCep } from '@brazilian-utils/brazilian-utils/format-cep';
import { useState } from 'react';

import { revealPersonalData } from '../../api/drivers';
import Button from '../../components/Button';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import KeyValueList from '../../components/KeyValueList';
import Panel from '../../components/Panel';
import { useSession } from '../../hooks/useSession';
import { formatCalendarDate } from '../../utils/dates';
import { formatCity, joinParts } from '../../utils/text';
import ContactChangeButton from './ContactChangeButton';

function formatAddress({ street, number, complement, district, cep }) {
  return joinParts([street, number, complement, district, `CEP ${formatCep(cep)}`], ', ');
}

export default function PersonalDataPanel({ driver }) {
  const { isAdmin } = useSession();
  const [revealedData, setRevealedData] = useState(null);
  const hideData = () => setRevealedData(null);

  const action = revealedData ? (
    <Button variant="link" autoFocus onClick={hideData}>
      Ocultar
    </Button>
  ) : (
    <ReasonDialogButton
      button={{ label: 'Mostrar…', variant: 'link' }}
      title="Mostrar dados pessoais"
      description="O CPF, os contatos e o endereço aparecem até você sair da página."
      submitLabel="Mostrar dados"
      onSubmit={(reason) => revealPersonalData(driver.accountId, reason)}
      onSuccess={setRevealedData}
    />
  );

  return (
    <Panel title="Dados pessoais" actions={action}>
      <KeyValueList
        entries={{
          CPF: revealedData?.cpf ?? driver.cpfMasked,
          Celular: revealedData?.phone ?? driver.phoneMasked,
          'E-mail': revealedData?.email ?? driver.emailMasked,
          Nascimento: `${formatCalendarDate(driver.birthDate)} (${driver.age} anos)`,
          Endereço: revealedData && formatAddress(revealedData.address),
          Cidade: formatCity(driver),
        }}
      />
      {isAdmin && driver.status !== 'closed' && (
        <ContactChangeButton accountId={driver.accountId} onSuccess={hideData} />
      )}
    </Panel>
  );
}
