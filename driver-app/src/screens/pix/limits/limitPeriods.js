import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

export const LIMIT_PERIODS = {
  daily: {
    icon: Sun,
    tone: 'accent',
    name: 'limite diário',
    scope: 'Soma os Pix do dia e renova à meia-noite.',
    remainingLabel: 'Limite livre hoje',
  },
  night: {
    icon: Moon,
    tone: 'info',
    name: 'limite noturno',
    scope: 'Soma os Pix para pessoas, das 20h às 6h.',
    remainingLabel: 'Limite livre até as 6h',
  },
};
