import ImportPage from './ImportPage';

export default function AtmImportPage() {
  return <ImportPage kind="atms" />;
}
