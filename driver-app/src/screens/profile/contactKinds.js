import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { emailSchema, phoneSchema } from '../contact/contact';

export const CONTACT_KINDS = {
  phone: { noun: 'celular', icon: Smartphone, schema: phoneSchema },
  email: { noun: 'e-mail', icon: Mail, schema: emailSchema },
};
