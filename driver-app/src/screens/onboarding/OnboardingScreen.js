import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useStepBack } from '../../hooks/useStepBack';
import AddressStep from './AddressStep';
import ContactStep from './ContactStep';
import PersonalDataStep from './PersonalDataStep';
import PhotosStep from './PhotosStep';
import PinStep from './PinStep';
import ReviewStep from './ReviewStep';
import StepHeader from './StepHeader';
import { findCurrentStepIndex, STEPS } from './steps';
import { resumeSubmittedApplication } from './submission';

const STEP_COMPONENTS = {
  phone: ContactStep,
  personalData: PersonalDataStep,
  email: ContactStep,
  address: AddressStep,
  photos: PhotosStep,
  pin: PinStep,
  review: ReviewStep,
};

export default function OnboardingScreen() {
  const services = useServices();
  const { onboardingDraft, session } = services.stores;
  const draft = useStore(onboardingDraft);
  const verifiedContacts = useStore(session, (state) => state.verifiedContacts);
  const [pin, setPin] = useState(null);
  const isRequestPending = useIsMutating() > 0;

  const stepIndex = findCurrentStepIndex({ draft, verifiedContacts, pin });
  const stepName = STEPS[stepIndex].name;
  const isAwaitingCode = draft.pendingContact !== null && draft.pendingContact === draft[stepName];

  useEffect(() => {
    resumeSubmittedApplication(services);
  }, [services]);

  function openStep(name, fieldErrors = {}) {
    onboardingDraft.setState({ stepName: name, fieldErrors, pendingContact: null });
  }

  function openNextStep() {
    // The PIN is the last input, so a driver who has chosen one came here to correct something.
    openStep(pin === null ? STEPS[stepIndex + 1].name : 'review');
  }

  useStepBack(stepIndex > 0 || isAwaitingCode, () => {
    const isUploading = stepName === 'review' && isRequestPending;
    if (!isUploading) {
      openStep(isAwaitingCode ? stepName : STEPS[stepIndex - 1].name);
    }
  });

  const Step = STEP_COMPONENTS[stepName];
  return (
    <Step
      key={stepName}
      stepName={stepName}
      header={<StepHeader stepNumber={stepIndex + 1} stepCount={STEPS.length} />}
      draft={draft}
      pin={pin}
      isAwaitingCode={isAwaitingCode}
      fieldErrors={draft.fieldErrors}
      onChange={onboardingDraft.setState}
      onPinChange={setPin}
      onOpenStep={openStep}
      onDone={openNextStep}
    />
  );
}
