import AlertBanner from '../../components/AlertBanner';
import CodeInput from '../../components/CodeInput';
import NumberPad from '../../components/NumberPad';
import PageHeading from '../../components/PageHeading';
import Spacer from '../../components/Spacer';
import { usePinEntry } from '../../hooks/usePinEntry';

export default function LastDigitsForm({ errorMessage, onSubmit }) {
  const { codeInputProps, numberPadProps } = usePinEntry(onSubmit, { length: 4 });
  const hasError = Boolean(errorMessage) && codeInputProps.value === '';

  return (
    <>
      <PageHeading
        title="Pegue o cartão"
        description="Digite os 4 últimos números impressos nele."
      />
      <CodeInput {...codeInputProps} label="Final do cartão" isSecret={false} hasError={hasError} />
      {errorMessage ? <AlertBanner tone="danger" message={errorMessage} /> : null}
      <Spacer />
      <NumberPad {...numberPadProps} />
    </>
  );
}
