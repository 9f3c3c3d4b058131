import Select from '../Select';
import LabelledField from './LabelledField';

export default function SelectField({ options, ...fieldProps }) {
  return (
    <LabelledField {...fieldProps}>
      {(fieldAttributes) => <Select options={options} {...fieldAttributes} />}
    </LabelledField>
  );
}
