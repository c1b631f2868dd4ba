import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import IconTile from '../../components/IconTile.jsx';
import LoadingState from '../../components/LoadingState.jsx';
import { useConfirm } from '../../context/ConfirmContext.jsx';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { MANUALS_DIRECTORY } from '../../services/manuals/manualFiles.js';
import { getManualDownloader } from '../../sync/manualDownloads.js';
import {
  freeUploadedPhotos,
  measurePhotoStorage,
} from '../../sync/photoFiles.js';
import { formatFileSize } from '../../utils/formatFileSize.js';
import { formatCount } from '../../utils/formatting.js';
import { showErrorToast, showToast } from '../../utils/toasts.js';

const StorageRow = ({
  icon,
  tone,
  title,
  caption,
  actionLabel,
  consequence,
  freeableBytes,
  onFree,
}) => {
  const requestConfirmation = useConfirm();
  const confirmAndFree = async () => {
    if (
      await requestConfirmation({
        title: `${actionLabel}?`,
        message: consequence,
        confirmLabel: 'Remove',
        isDestructive: true,
      })
    ) {
      await onFree();
      showToast(`${formatFileSize(freeableBytes)} freed`);
    }
  };
  return (
    <View style={tw`flex-row flex-wrap items-center justify-end gap-3`}>
      <View style={tw`flex-row items-center gap-3 grow shrink basis-64`}>
        <IconTile icon={icon} tone={tone} />
        <View style={tw`flex-1`}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        </View>
      </View>
      {freeableBytes > 0 && (
        <Button
          label={actionLabel}
          variant="secondary"
          onPress={confirmAndFree}
        />
      )}
    </View>
  );
};

const StorageCard = () => {
  const workspace = useWorkspace();
  const [usage, setUsage] = useState(null);
  const measureUsage = useCallback(async () => {
    const [manualBytes, photos] = await Promise.all([
      workspace.files.getSize(MANUALS_DIRECTORY),
      measurePhotoStorage(workspace),
    ]);
    setUsage({ manualBytes, photos });
  }, [workspace]);

  useFocusEffect(
    useCallback(() => {
      measureUsage().catch(showErrorToast);
    }, [measureUsage]),
  );

  if (!usage) {
    return (
      <Card title="Storage">
        <LoadingState />
      </Card>
    );
  }
  const { manualBytes, photos } = usage;
  return (
    <Card title="Storage">
      <StorageRow
        icon="book-open-page-variant-outline"
        tone="success"
        title={`Manuals · ${formatFileSize(manualBytes)}`}
        caption="Downloaded for use without signal"
        actionLabel="Remove manuals"
        consequence="They stay in the library, but reading them will need a connection. An open job’s manual downloads again when you next open that job."
        freeableBytes={manualBytes}
        onFree={() =>
          getManualDownloader(workspace).removeAllManuals().then(measureUsage)
        }
      />
      <StorageRow
        icon="image-multiple-outline"
        tone="violet"
        title={`Photos · ${formatFileSize(photos.totalBytes)}`}
        caption="Unsent photos are never removed"
        actionLabel="Remove uploaded photos"
        consequence={`${formatCount(photos.uploadedCount, 'photo')} (${formatFileSize(photos.uploadedBytes)}) will stay in your jobs and download again when opened. Unsent photos stay on this tablet.`}
        freeableBytes={photos.uploadedBytes}
        onFree={() => freeUploadedPhotos(workspace).then(measureUsage)}
      />
    </Card>
  );
};

export default StorageCard;
