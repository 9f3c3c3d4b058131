import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

/** An account can have several keys of a contact type, and one of each other type. */
export const KEY_TYPES = {
  cpf: { label: 'CPF', icon: IdCard },
  phone: { label: 'Celular', icon: Smartphone, isContact: true },
  email: { label: 'E-mail', icon: Mail, isContact: true },
  random: { label: 'Chave aleatória', shortLabel: 'Aleatória', icon: KeyRound },
};
