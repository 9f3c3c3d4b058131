import ImportPage from './ImportPage';

export default function StationImportPage() {
  return <ImportPage kind="stations" />;
}
