import './QrSheetPage.css';

import { useQuery } from '@tanstack/react-query';
import { Printer, QrCode } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import { useParams } from 'react-router';

import { buildStationQuery } from '../../api/stations';
import logoUrl from '../../assets/logo.svg';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import RecordPage from '../../components/RecordPage';
import { formatPumpCode } from '../../utils/text';

const TITLE = 'Folha de QR';

export default function QrSheetPage() {
  const { stationId } = useParams();
  const query = useQuery(buildStationQuery(stationId));
  const parent = { to: `/stations/${stationId}/pumps`, label: 'Bombas' };

  return (
    <RecordPage query={query} title={TITLE} parent={parent}>
      {({ name, pumps }) => (
        <Page
          title={TITLE}
          subtitle="Quatro etiquetas por folha A4. Recorte, plastifique e cole cada uma na sua bomba."
          parent={parent}
          actions={
            pumps.length > 0 && (
              <Button variant="primary" icon={Printer} onClick={() => window.print()}>
                Imprimir
              </Button>
            )
          }
        >
          {pumps.length === 0 && (
            <Panel>
              <EmptyState
                icon={QrCode}
                title="Nada para imprimir"
                description="Adicione as bombas do posto primeiro."
              />
            </Panel>
          )}
          <div className="qr-sheet">
            {pumps.map(({ code, number }) => (
              <section key={code}>
                <p className="row">
                  <img src={logoUrl} alt="" width="28" height="28" />
                  <strong>Pague o diesel com o Trecho</strong>
                </p>
                <h2>Bomba {number}</h2>
                <QRCodeSVG
                  value={code}
                  level="H"
                  marginSize={4}
                  size={230}
                  title={`QR da bomba ${number}`}
                />
                <small>Leia o QR no aplicativo ou digite</small>
                <code>{formatPumpCode(code)}</code>
                <small>{name}</small>
              </section>
            ))}
          </div>
        </Page>
      )}
    </RecordPage>
  );
}
