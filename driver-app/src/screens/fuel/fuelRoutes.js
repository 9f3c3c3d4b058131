import CashbackScreen from '../cashback/CashbackScreen';
import FuelCodeScreen from '../fuelCode/FuelCodeScreen';
import FuelReservationScreen from '../fuelCode/FuelReservationScreen';
import StationsScreen from '../stations/StationsScreen';
import FuelEconomyScreen from '../truck/FuelEconomyScreen';
import OdometerScreen from '../truck/OdometerScreen';
import TruckScreen from '../truck/TruckScreen';
import FuelAmountScreen from './FuelAmountScreen';
import FuelOrderScreen from './FuelOrderScreen';
import PumpCodeScreen from './PumpCodeScreen';
import PumpScannerScreen from './PumpScannerScreen';

export default [
  { name: 'Stations', component: StationsScreen, isTab: true },
  { name: 'Cashback', component: CashbackScreen, isTab: true },
  { name: 'PumpScanner', component: PumpScannerScreen },
  { name: 'PumpCode', component: PumpCodeScreen },
  { name: 'FuelAmount', component: FuelAmountScreen },
  { name: 'FuelOrder', component: FuelOrderScreen },
  { name: 'FuelCode', component: FuelCodeScreen },
  { name: 'FuelReservation', component: FuelReservationScreen },
  { name: 'Truck', component: TruckScreen },
  { name: 'Odometer', component: OdometerScreen },
  { name: 'FuelEconomy', component: FuelEconomyScreen },
];
