import { exportStatement } from '../../api/statement';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDevice } from '../../hooks/useDevice';

const MIME_TYPES = { csv: 'text/csv', ofx: 'application/x-ofx' };

/** `mutate({ fileType, period })` downloads the statement and opens the share sheet. */
export function useStatementExport() {
  const { sharing } = useDevice();

  return useApiMutation({
    async request(api, { fileType, period: { startDate, endDate } }) {
      const fileName = `extrato-trecho-${startDate}-a-${endDate}.${fileType}`;
      const format = fileType === 'pdf' ? 'html' : fileType;
      const content = await exportStatement(api, { format, startDate, endDate });
      if (fileType === 'pdf') {
        await sharing.sharePdf({ fileName, html: new TextDecoder().decode(content) });
      } else {
        await sharing.shareFile({ fileName, mimeType: MIME_TYPES[fileType], content });
      }
    },
  });
}
