import { useCramped } from '../../hooks/useCramped.js';
import { Icon, ListRow, Text } from '../common/index.js';
import { useDownload } from './useDownload.js';

/** A ListRow that downloads the file which `request` asks for. */
export default function DownloadRow({ request, subtitle, ...row }) {
  const download = useDownload();
  const cramped = useCramped();
  return (
    <ListRow
      aria-label={`Download ${row.title}`}
      aria-busy={download.busy}
      accessibilityHint={subtitle}
      subtitle={download.busy ? 'Getting it ready…' : subtitle}
      trailing={
        cramped ? (
          <Text variant="label" color="primary">
            Download
          </Text>
        ) : (
          <Icon name="tray-arrow-down" color="primary" />
        )
      }
      onPress={() => download.run(request)}
      {...row}
    />
  );
}
