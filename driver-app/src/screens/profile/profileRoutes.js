import ProfileScreen from './ProfileScreen';

export default [{ name: 'Profile', component: ProfileScreen, isTab: true }];
