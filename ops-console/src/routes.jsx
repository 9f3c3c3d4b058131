import { Navigate } from 'react-router';

import SessionGate from './auth/SessionGate';
import NotFoundPage from './layout/NotFoundPage';
import RouteErrorPage from './layout/RouteErrorPage';
import SplashPage from './layout/SplashPage';

/** Returns a route whose page is downloaded on the first visit. */
function createLazyRoute(path, importPage) {
  return { path, lazy: async () => ({ Component: (await importPage()).default }) };
}

const pageRoutes = [
  { index: true, element: <Navigate to="/identity" replace /> },
  createLazyRoute('identity/:reviewId?', () => import('./pages/identity/IdentityPage')),
  createLazyRoute('tickets/:ticketId?', () => import('./pages/tickets/TicketsPage')),
  createLazyRoute('adjustments', () => import('./pages/adjustments/AdjustmentsPage')),
  createLazyRoute('stations', () => import('./pages/stations/StationsPage')),
  createLazyRoute('stations/:stationId/:tabName?', () => import('./pages/stations/StationPage')),
  createLazyRoute('stations/:stationId/qr-sheet', () => import('./pages/stations/QrSheetPage')),
  createLazyRoute('fuel-orders/:orderId', () => import('./pages/fuelOrders/FuelOrderPage')),
  createLazyRoute('atms', () => import('./pages/atms/AtmsPage')),
  createLazyRoute('stations/import', () => import('./pages/imports/StationImportPage')),
  createLazyRoute('atms/import', () => import('./pages/imports/AtmImportPage')),
  createLazyRoute('drivers', () => import('./pages/drivers/DriversPage')),
  createLazyRoute('drivers/:accountId', () => import('./pages/drivers/DriverPage')),
  createLazyRoute('reconciliation', () => import('./pages/reconciliation/ReconciliationPage')),
  createLazyRoute('audit', () => import('./pages/audit/AuditPage')),
  createLazyRoute('staff', () => import('./pages/staff/StaffPage')),
  { path: '*', Component: NotFoundPage },
];

export const routes = [
  {
    Component: SessionGate,
    HydrateFallback: SplashPage,
    ErrorBoundary: RouteErrorPage,
    children: [{ ErrorBoundary: RouteErrorPage, children: pageRoutes }],
  },
];
