import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';

/** The keys are the upload's part names. `guidePath` is the outline in a 300 by 400 viewfinder. */
export const PHOTO_KINDS = {
  selfie: {
    title: 'Selfie',
    icon: ScanFace,
    facing: 'front',
    tip: 'Com boa luz, sem boné e sem óculos escuros',
    captureLabel: 'Tirar selfie',
    instruction: 'Encaixe o rosto na moldura',
    question: 'Seu rosto aparece bem?',
    guidePath: 'M50 190a100 132 0 1 0 200 0a100 132 0 1 0-200 0z',
  },
  document: {
    title: 'Documento',
    icon: IdCard,
    facing: 'back',
    tip: 'CNH ou RG, fora do plástico e com a foto à mostra',
    captureLabel: 'Fotografar documento',
    instruction: 'Encaixe o documento, sem reflexo',
    question: 'Dá para ler todos os dados?',
    guidePath:
      'M32 110h236a14 14 0 0 1 14 14v152a14 14 0 0 1-14 14H32a14 14 0 0 1-14-14V124a14 14 0 0 1 14-14z',
  },
};
