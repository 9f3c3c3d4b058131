import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { resubmitApplication } from '../../api/onboarding';
import AlertBanner from '../../components/AlertBanner';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import { useDevice } from '../../hooks/useDevice';
import { useStepBack } from '../../hooks/useStepBack';
import { formatCalendarDate } from '../../utils/dates';
import { maskCpf } from '../../utils/masks';
import { useApplicationStatus } from '../accountStatus/useApplicationStatus';
import { toAddressValues } from '../address/address';
import UploadButton from '../photo/UploadButton';
import { usePhotoUpload } from '../photo/usePhotoUpload';
import AddressStep from './AddressStep';
import ApplicationSummary from './ApplicationSummary';
import { toApplicationFields } from './personalData';
import PersonalDataStep from './PersonalDataStep';
import PhotosStep from './PhotosStep';
import { findRefusedStep } from './steps';

const STEP_COMPONENTS = {
  personalData: PersonalDataStep,
  address: AddressStep,
  photos: PhotosStep,
};

function toDraft({ name, cpf, birthDate, address }) {
  return {
    name,
    cpf: maskCpf(cpf),
    birthDate: formatCalendarDate(birthDate),
    address: toAddressValues(address),
    photoIds: { selfie: null, document: null },
  };
}

/** Shows the rejected application in `profile`, with each part open to correction. */
export default function ResubmissionForm({ profile }) {
  const navigation = useNavigation();
  const { haptics, photos } = useDevice();
  const rejectionReason = useApplicationStatus().data?.rejectionReason;
  const [draft, setDraft] = useState(() => toDraft(profile));
  const [openStep, setOpenStep] = useState(null);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(toDraft(profile));
  const closeForm = () => navigation.popTo('AccountStatus');

  const upload = usePhotoUpload({
    request: resubmitApplication,
    refreshesData: true,
    onSuccess() {
      haptics.playSuccess();
      photos.deleteAllPhotos();
      closeForm();
    },
    onError: (error) => setOpenStep(findRefusedStep(error)),
  });

  function closeStep() {
    upload.reset();
    setOpenStep(null);
  }

  useStepBack(openStep !== null || hasChanges, () =>
    openStep ? closeStep() : setIsConfirmingExit(true),
  );

  const Step = STEP_COMPONENTS[openStep?.stepName];
  if (Step) {
    return (
      <Step
        isResubmission
        draft={draft}
        fieldErrors={openStep.fieldErrors}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
        onDone={closeStep}
      />
    );
  }

  const submitDraft = () =>
    upload.mutate({ application: toApplicationFields(draft), photoIds: draft.photoIds });
  return (
    <ScreenLayout
      footer={<UploadButton upload={upload} label="Enviar de novo" onPress={submitDraft} />}
    >
      <PageHeading title="Corrija seu cadastro" description="Toque no que precisa mudar." />
      {rejectionReason && <AlertBanner tone="warning" title="Motivo:" message={rejectionReason} />}
      <ApplicationSummary
        draft={draft}
        isDisabled={upload.isPending}
        onEdit={(stepName) => setOpenStep({ stepName, fieldErrors: {} })}
      />
      <ConfirmationSheet
        isVisible={isConfirmingExit}
        title="Sair sem enviar?"
        message="As correções que você fez serão perdidas."
        confirmLabel="Sair sem enviar"
        cancelLabel="Continuar aqui"
        isDestructive
        onConfirm={closeForm}
        onClose={() => setIsConfirmingExit(false)}
      />
    </ScreenLayout>
  );
}
