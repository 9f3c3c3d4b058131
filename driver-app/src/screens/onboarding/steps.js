import { setIn } from 'formik';

import { addressSchema } from '../address/address';
import { formatContact } from '../contact/contact';
import { personalDataSchema } from './personalData';

function createContactStep(kind) {
  return {
    name: kind,
    fieldNames: [kind],
    isComplete: ({ draft, verifiedContacts }) =>
      verifiedContacts.includes(formatContact(draft[kind])),
  };
}

/** The steps in order. `fieldNames` are the keys of the server's `fieldErrors` that a step shows. */
export const STEPS = [
  createContactStep('phone'),
  {
    name: 'personalData',
    fieldNames: ['name', 'cpf', 'birthDate'],
    isComplete: ({ draft }) => personalDataSchema.isValidSync(draft),
  },
  createContactStep('email'),
  {
    name: 'address',
    fieldNames: ['address'],
    isComplete: ({ draft }) => addressSchema.isValidSync(draft.address),
  },
  {
    name: 'photos',
    fieldNames: ['selfie', 'document'],
    isComplete: ({ draft }) => Object.values(draft.photoIds).every(Boolean),
  },
  { name: 'pin', fieldNames: ['pin'], isComplete: ({ pin }) => pin !== null },
  { name: 'review', fieldNames: [], isComplete: () => false },
];

/**
 * Returns the index of the draft's step, or of an earlier one that is incomplete: a restart loses
 * the PIN, and a new session loses the verified contacts.
 */
export function findCurrentStepIndex(progress) {
  return STEPS.findIndex(
    (step) => step.name === progress.draft.stepName || !step.isComplete(progress),
  );
}

/** Returns the first step that a refused submission names, with Formik-shaped errors, or null. */
export function findRefusedStep(error) {
  const fieldErrors = Object.entries(error.fieldErrors ?? {}).reduce(
    (nestedErrors, [path, message]) => setIn(nestedErrors, path, message),
    {},
  );
  const step = STEPS.find(({ fieldNames }) => fieldNames.some((name) => name in fieldErrors));
  return step ? { stepName: step.name, fieldErrors } : null;
}
