import './Button.css';

import { LoaderCircle } from 'lucide-react';
import { Link } from 'react-router';

const preventActivation = (event) => event.preventDefault();

/**
 * A button or, with `to`, a link. `variant` is `secondary`, `primary`, `caution`, `danger` or
 * `link`. It is disabled through `aria-disabled`, which keeps the keyboard focus in place.
 */
export default function Button({
  variant = 'secondary',
  size,
  icon,
  to,
  isPending = false,
  isDisabled = false,
  onClick,
  children,
  ...attributes
}) {
  const Icon = isPending ? LoaderCircle : icon;
  const Element = to ? Link : 'button';
  const isInactive = isPending || isDisabled;

  return (
    <Element
      {...(to ? { to } : { type: 'button' })}
      className="button"
      data-variant={variant}
      data-size={size}
      aria-busy={isPending}
      aria-disabled={isInactive}
      onClick={isInactive ? preventActivation : onClick}
      {...attributes}
    >
      {Icon && <Icon />}
      {children}
    </Element>
  );
}
