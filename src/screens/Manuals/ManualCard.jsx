import { memo } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Chip from '../../components/Chip.jsx';
import ListCard from '../../components/ListCard.jsx';
import { useConfirm } from '../../context/ConfirmContext.jsx';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useManualDownload } from '../../hooks/useManualDownload.js';
import { getManualDownloader } from '../../sync/manualDownloads.js';
import {
  formatManualCoverage,
  formatManualSize,
} from '../../utils/manualLists.js';

/** A manual with its download state. `canRemove` offers to remove the download. */
const ManualCard = ({ manual, canRemove = false, onOpen }) => {
  const downloader = getManualDownloader(useWorkspace());
  const requestConfirmation = useConfirm();
  const isOnline = useIsOnline();
  const { isDownloaded, isKept, pdfProgress } = useManualDownload(manual.id);

  const removeDownload = async () => {
    const isConfirmed =
      !isDownloaded ||
      (await requestConfirmation({
        title: 'Remove from this tablet?',
        message: `Reading or searching “${manual.title}” will need a connection.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await downloader.removeManual(manual.id);
    }
  };

  const renderDownloadState = () => {
    if (isDownloaded) {
      return (
        <Chip
          label="On this tablet"
          icon="check"
          tone="success"
          style={tw`self-center`}
        />
      );
    }
    return (
      <Chip
        label={
          isOnline
            ? `Downloading ${Math.round(pdfProgress * 100)}%`
            : 'Waiting for connection'
        }
        icon="progress-download"
        tone={isOnline ? 'primary' : 'neutral'}
        style={tw`self-center`}
      />
    );
  };

  const isRequested = isDownloaded || isKept;
  return (
    <ListCard
      testID="manual-card"
      icon="book-open-page-variant-outline"
      tone={isDownloaded ? 'success' : 'primary'}
      title={manual.title}
      subtitle={formatManualCoverage(manual)}
      onPress={onOpen && (() => onOpen(manual.id))}
      actions={
        <>
          <View style={tw`grow justify-center pl-1`}>
            <AppText variant="caption" color="muted">
              {formatManualSize(manual)}
            </AppText>
          </View>
          {isRequested ? (
            renderDownloadState()
          ) : (
            <Button
              label="Keep on this tablet"
              icon="download"
              variant="secondary"
              onPress={() => downloader.keepManual(manual.id)}
            />
          )}
          {isRequested && canRemove && (
            <Button
              label={isDownloaded ? 'Remove download' : 'Cancel download'}
              variant="text"
              onPress={removeDownload}
            />
          )}
        </>
      }
    />
  );
};

export default memo(ManualCard);
