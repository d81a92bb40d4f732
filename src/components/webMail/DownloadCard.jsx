import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { contentColumn, shadow } from '../../theme/metrics';
import { formatFileSize } from '../../utils/text';
import Card from '../Card';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import TextButton from '../TextButton';

const ERROR_MESSAGES = {
  sessionEnded: 'Your session has ended. Reload the page and try again.',
  serverError: 'The server could not send the file.',
  network: 'The connection was lost.',
  storage: 'The file could not be saved on this phone.',
};
const SAVED_LOCATIONS = { android: 'Downloads', ios: 'Files › Postbell' };

function RunningDownload({ download, onCancel }) {
  const { fileName, receivedBytes, totalBytes } = download;
  const receivedSize = formatFileSize(receivedBytes);
  return (
    <>
      <Row
        icon={
          /\.pdf$/i.test(fileName) ? 'file-pdf-box' : 'file-download-outline'
        }
        iconColor="primary"
        title={fileName}
        titleVariant="bodyStrong"
        detail={
          totalBytes
            ? `${receivedSize} of ${formatFileSize(totalBytes)}`
            : receivedSize
        }
      >
        <TextButton label="Cancel" onPress={onCancel} />
      </Row>
      <ProgressBar
        label={`Downloading ${fileName}`}
        progress={totalBytes ? receivedBytes / totalBytes : 0}
      />
    </>
  );
}

function FinishedDownload({ download, onRetry, onDismiss }) {
  const { platform } = useServices().adapters.deviceInfo;
  const hasFailed = download.status === 'failed';
  const title = hasFailed
    ? 'Download failed'
    : `Saved in ${SAVED_LOCATIONS[platform]}`;
  const detail = hasFailed
    ? ERROR_MESSAGES[download.error]
    : `No app on this phone opens ${download.fileName}.`;
  useAnnouncement(`${title}. ${detail}`);
  return (
    <Row
      role="alert"
      icon={hasFailed ? 'alert-circle-outline' : 'check-circle'}
      iconColor={hasFailed ? 'error' : 'success'}
      title={title}
      titleVariant="bodyStrong"
      detail={detail}
      style={styles.finishedRow}
    >
      {hasFailed && download.error !== 'sessionEnded' && (
        <TextButton label="Retry" onPress={onRetry} />
      )}
      <IconButton
        icon="close"
        label="Dismiss"
        color="textSecondary"
        onPress={onDismiss}
      />
    </Row>
  );
}

export default function DownloadCard({ download }) {
  const { downloadAttachment, removeDownload } = useServices().downloads;
  return (
    <Card style={styles.card}>
      {download.status === 'running' ? (
        <RunningDownload
          download={download}
          onCancel={() => removeDownload(download.id)}
        />
      ) : (
        <FinishedDownload
          download={download}
          onRetry={() => downloadAttachment(download.url)}
          onDismiss={() => removeDownload(download.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...contentColumn, boxShadow: shadow.floating },
  finishedRow: { paddingRight: 4 },
});
