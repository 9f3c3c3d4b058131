import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { submitApplication } from '../../api/onboarding';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import CheckboxRow from '../../components/CheckboxRow';
import FieldError from '../../components/FieldError';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';
import { useServices } from '../../hooks/useServices';
import { useTerms } from '../../hooks/useTerms';
import { spacing } from '../../theme/layout';
import UploadButton from '../photo/UploadButton';
import { usePhotoUpload } from '../photo/usePhotoUpload';
import ApplicationSummary from './ApplicationSummary';
import { toApplicationFields } from './personalData';
import { findRefusedStep } from './steps';
import { openNewAccount, resumeSubmittedApplication } from './submission';

function useApplicationUpload(onError) {
  const services = useServices();

  async function submitOnce(api, formData, onProgress) {
    if (await resumeSubmittedApplication(services)) {
      return;
    }
    await services.stores.onboardingDraft.setState({ wasSubmitted: true });
    const { token } = await submitApplication(api, formData, onProgress);
    await openNewAccount(services, token);
  }

  return usePhotoUpload({ request: submitOnce, onError });
}

export default function ReviewStep({ header, draft, pin, onOpenStep }) {
  const navigation = useNavigation();
  const terms = useTerms();
  const [acceptedVersion, setAcceptedVersion] = useState(null);
  const [wasSubmitPressed, setWasSubmitPressed] = useState(false);
  const areTermsAccepted = acceptedVersion === terms.data?.version;

  const upload = useApplicationUpload((error) => {
    const refusedStep = findRefusedStep(error);
    if (refusedStep) {
      onOpenStep(refusedStep.stepName, refusedStep.fieldErrors);
    } else if (error.fieldErrors?.termsVersion) {
      terms.refetch();
    }
  });

  function submitDraft() {
    setWasSubmitPressed(true);
    if (areTermsAccepted) {
      const { phone, email, photoIds } = draft;
      const fields = { phone, email, pin, termsVersion: acceptedVersion };
      upload.mutate({ application: { ...toApplicationFields(draft), ...fields }, photoIds });
    }
  }

  const footer = terms.error ? (
    <>
      <AlertBanner tone="danger" title="Os termos não carregaram." message={terms.error.title} />
      <Button label="Tentar de novo" onPress={terms.refetch} />
    </>
  ) : (
    <UploadButton
      upload={upload}
      label="Abrir minha conta"
      isLoading={upload.isPending || terms.isLoading}
      onPress={submitDraft}
    />
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <PageHeading title="Está tudo certo?" description="Toque no que quiser alterar." />
      <ApplicationSummary draft={draft} isDisabled={upload.isPending} onEdit={onOpenStep} />
      {terms.data && (
        <>
          <CheckboxRow
            label="Li e aceito os termos de uso e o aviso de privacidade"
            value={areTermsAccepted}
            onChange={(isChecked) => setAcceptedVersion(isChecked ? terms.data.version : null)}
          />
          <Button
            variant="text"
            icon={FileText}
            label="Ler os termos e o aviso"
            labelAlign="left"
            onPress={() => navigation.navigate('Terms')}
            style={styles.termsLink}
          />
          {wasSubmitPressed && !areTermsAccepted && (
            <FieldError message="Aceite os termos para abrir a conta." />
          )}
        </>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // Lines the icon and the label up with the checkbox and its label.
  termsLink: { alignSelf: 'flex-start', gap: 14, marginLeft: -6, marginTop: -spacing.md },
});
