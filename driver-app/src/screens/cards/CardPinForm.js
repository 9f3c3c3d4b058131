import NewPinForm from '../pin/NewPinForm';

export default function CardPinForm({ title, onSubmit }) {
  return (
    <NewPinForm
      length={4}
      title={title}
      description="São 4 números, para comprar e sacar."
      confirmationDescription="Não conte a ninguém, nem ao Trecho."
      onSubmit={onSubmit}
    />
  );
}
