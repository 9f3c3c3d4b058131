import PaymentStatusScreen from './PaymentStatusScreen';

export default [{ name: 'PaymentStatus', component: PaymentStatusScreen }];
