import { object } from 'yup';

import FormDialogButton from './FormDialogButton';
import ReasonField, { reasonSchema } from './ReasonField';

const schema = object({ reason: reasonSchema });

/** A `FormDialogButton` for an action that takes only its reason: `onSubmit(reason)`. */
export default function ReasonDialogButton({ onSubmit, children = <ReasonField />, ...props }) {
  const form = {
    initialValues: { reason: '' },
    schema,
    onSubmit: ({ reason }) => onSubmit(reason),
  };

  return (
    <FormDialogButton form={form} {...props}>
      {children}
    </FormDialogButton>
  );
}
