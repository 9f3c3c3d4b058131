import TextField from './TextField';

/** Free text in reais. Its form lists it in `numberFormats` as an `amount`. */
export default function AmountField(props) {
  return <TextField prefix="R$" inputMode="decimal" {...props} />;
}
