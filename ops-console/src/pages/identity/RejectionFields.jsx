import { useField } from 'formik';
import { Plus } from 'lucide-react';

import Button from '../../components/Button';
import ReasonField from '../../components/forms/ReasonField';
import { joinParts } from '../../utils/text';

const BLURRY_SELFIE_REASON =
  'A selfie ficou pouco nítida. Tire outra em um lugar claro, sem boné nem óculos.';

const SUGGESTED_REASONS = {
  application: {
    Selfie: BLURRY_SELFIE_REASON,
    Documento: 'Não conseguimos ler o documento. Fotografe-o inteiro, fora do plástico.',
    Dados: 'O nome ou a data de nascimento não confere com o CPF. Corrija e envie de novo.',
    CPF: 'O seu CPF está irregular na Receita Federal. Regularize-o e envie de novo.',
  },
  pin_recovery: {
    Selfie: BLURRY_SELFIE_REASON,
    'Rosto diferente': 'Não conseguimos confirmar que é você. Fale com o atendimento.',
  },
};

export default function RejectionFields({ kind }) {
  const [{ value }, , { setValue, setError }] = useField('reason');

  function appendReason(reason) {
    setValue(joinParts([value.trim(), reason], ' '));
    setError(undefined);
  }

  return (
    <>
      <ReasonField hint="Diga o que corrigir, ou use os textos prontos abaixo." />
      <div className="row" role="group" aria-label="Textos prontos">
        {Object.entries(SUGGESTED_REASONS[kind]).map(([label, reason]) => (
          <Button
            key={label}
            size="small"
            icon={Plus}
            isDisabled={value.includes(reason)}
            onClick={() => appendReason(reason)}
          >
            {label}
          </Button>
        ))}
      </div>
    </>
  );
}
