import TextField from '../components/forms/TextField';

export default function PasswordFields({ currentLabel }) {
  return (
    <>
      <TextField
        name="currentPassword"
        label={currentLabel}
        type="password"
        autoComplete="current-password"
      />
      <TextField
        name="newPassword"
        label="Senha nova"
        hint="Pelo menos 12 caracteres. Uma frase é fácil de lembrar."
        type="password"
        autoComplete="new-password"
      />
      <TextField
        name="confirmation"
        label="Repita a senha"
        type="password"
        autoComplete="new-password"
      />
    </>
  );
}
