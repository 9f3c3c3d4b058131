import NewPinForm from '../pin/NewPinForm';

export default function CardPinForm({ title, onSubmit }) {
  return (
    <NewPinForm
      length={4}
      title={title}
      description="São 4 números, para usar na maquininha e no caixa 24 horas."
      confirmationDescription="Não anote no cartão e não conte a ninguém, nem ao Trecho."
      onSubmit={onSubmit}
    />
  );
}
