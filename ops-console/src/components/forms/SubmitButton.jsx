import { useFormikContext } from 'formik';

import Button from '../Button';

export default function SubmitButton({ variant = 'primary', children }) {
  const { isSubmitting } = useFormikContext();

  return (
    <Button type="submit" variant={variant} isPending={isSubmitting}>
      {children}
    </Button>
  );
}
