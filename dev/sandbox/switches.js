import { SandboxError } from './errors.js';

/** Returns the failure switches: named, persistent values that features define and read. */
export function createSwitches(store) {
  const storedValues = store.getCollection('switches');
  const definitions = new Map();

  const getValue = (name) => storedValues.get(name) ?? definitions.get(name).options[0].value;

  function assertValid(name, value) {
    const definition = definitions.get(name);
    if (!definition) throw new SandboxError(422, 'unknown_switch', `no switch is named ${name}`);
    const allowedValues = definition.options.map((option) => option.value);
    const isNumeric = typeof allowedValues[0] === 'number';
    if (isNumeric ? Number.isFinite(value) && value >= 0 : allowedValues.includes(value)) return;
    const expected = isNumeric ? 'a number from 0' : `one of ${allowedValues.join(', ')}`;
    throw new SandboxError(422, 'validation_failed', `${name} must be ${expected}, not ${value}`);
  }

  return {
    /** `options` is `[{value, label}]`, default first. A numeric switch also takes other numbers. */
    define: (name, { label, options }) => definitions.set(name, { name, label, options }),
    get: getValue,
    list: () => [...definitions.values()].map((item) => ({ ...item, value: getValue(item.name) })),
    async set(values) {
      const entries = Object.entries(values);
      for (const [name, value] of entries) assertValid(name, value);
      await Promise.all(entries.map(([name, value]) => storedValues.set(name, value)));
    },
  };
}
