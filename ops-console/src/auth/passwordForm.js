import { object, ref, string } from 'yup';

import { changePassword } from '../api/session';

export const passwordForm = {
  initialValues: { currentPassword: '', newPassword: '', confirmation: '' },
  schema: object({
    currentPassword: string().required('Informe a senha atual.'),
    newPassword: string()
      .required('Informe a senha nova.')
      .notOneOf([ref('currentPassword')], 'Escolha uma senha diferente da atual.'),
    confirmation: string()
      .required('Repita a senha nova.')
      .oneOf([ref('newPassword')], 'As duas senhas estão diferentes.'),
  }),
  onSubmit: ({ confirmation, ...change }) => changePassword(change),
};
