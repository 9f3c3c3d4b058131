import ReceiptScreen from '../receipt/ReceiptScreen';
import ReportProblemScreen from '../tickets/ReportProblemScreen';
import TicketScreen from '../tickets/TicketScreen';
import TicketsScreen from '../tickets/TicketsScreen';
import StatementExportScreen from './StatementExportScreen';
import StatementScreen from './StatementScreen';

export default [
  { name: 'Statement', component: StatementScreen, isTab: true },
  { name: 'StatementExport', component: StatementExportScreen },
  { name: 'Receipt', component: ReceiptScreen },
  { name: 'ReportProblem', component: ReportProblemScreen },
  { name: 'Tickets', component: TicketsScreen },
  { name: 'Ticket', component: TicketScreen },
];
