import ChangeAddressScreen from './ChangeAddressScreen';
import ChangeContactScreen from './ChangeContactScreen';
import ChangePinScreen from './ChangePinScreen';
import CloseAccountScreen from './CloseAccountScreen';
import DataExportScreen from './DataExportScreen';
import PersonalDataScreen from './PersonalDataScreen';
import ProfileScreen from './ProfileScreen';
import SupportScreen from './SupportScreen';

export default [
  { name: 'Profile', component: ProfileScreen, isTab: true },
  { name: 'PersonalData', component: PersonalDataScreen },
  { name: 'ChangeAddress', component: ChangeAddressScreen },
  { name: 'ChangeContact', component: ChangeContactScreen },
  { name: 'ChangePin', component: ChangePinScreen },
  { name: 'Support', component: SupportScreen },
  { name: 'DataExport', component: DataExportScreen },
  { name: 'CloseAccount', component: CloseAccountScreen },
];
