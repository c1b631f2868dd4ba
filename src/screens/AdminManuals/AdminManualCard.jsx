import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Chip from '../../components/Chip.jsx';
import ListCard from '../../components/ListCard.jsx';
import Notice from '../../components/Notice.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import { useConfirm } from '../../context/ConfirmContext.jsx';
import { useServerChange } from '../../hooks/useServerResource.js';
import { getManualUrl } from '../../services/manuals/manualFiles.js';
import { formatCount, formatDay } from '../../utils/formatting.js';
import {
  formatManualCoverage,
  formatManualSize,
  formatShortList,
} from '../../utils/manualLists.js';
import { useIngestionProgress } from './useIngestionProgress.js';

const MAX_LISTED_PAGE_COUNT = 40;
const STATUS_STYLES = {
  queued: { label: 'Queued', tone: 'neutral', icon: 'timer-sand' },
  processing: { label: 'Processing', tone: 'primary', icon: 'cog-outline' },
  ready: {
    label: 'Ready',
    tone: 'success',
    icon: 'book-open-page-variant-outline',
  },
  failed: { label: 'Failed', tone: 'danger', icon: 'book-alert-outline' },
  archived: { label: 'Archived', tone: 'neutral', icon: 'archive-outline' },
};

const AdminManualCard = ({ manual: listedManual, onEdit }) => {
  const navigation = useNavigation();
  const sendChange = useServerChange();
  const requestConfirmation = useConfirm();
  const manual = useIngestionProgress(listedManual);
  const {
    id,
    title,
    status,
    archivedAt,
    pageCount,
    processedPageCount,
    unreadablePages,
  } = manual;
  const { label, tone, icon } = STATUS_STYLES[archivedAt ? 'archived' : status];
  const url = getManualUrl(id);

  const archiveManual = async () => {
    if (
      await requestConfirmation({
        title: 'Archive this manual?',
        message: `“${title}” will no longer be listed or matched to units. Existing citations still open, and you can restore it.`,
        confirmLabel: 'Archive manual',
        icon: 'archive-outline',
      })
    ) {
      await sendChange('patch', url, { isArchived: true });
    }
  };

  return (
    <ListCard
      testID="library-card"
      icon={icon}
      tone={tone}
      title={title}
      subtitle={formatManualCoverage(manual)}
      trailingText={formatDay(manual.createdAt)}
      onPress={
        status === 'ready'
          ? () => navigation.navigate('ManualViewer', { manualId: id })
          : undefined
      }
      actions={
        <>
          <View
            style={tw`grow flex-row flex-wrap items-center gap-2 pl-1 content-center`}
          >
            <Chip label={label} tone={tone} />
            <AppText variant="caption" color="muted">
              {formatManualSize(manual)}
            </AppText>
          </View>
          <View style={tw`flex-row flex-wrap shrink justify-end gap-2`}>
            {archivedAt ? (
              <Button
                label="Restore"
                variant="text"
                onPress={() => sendChange('patch', url, { isArchived: false })}
              />
            ) : (
              <Button label="Archive" variant="text" onPress={archiveManual} />
            )}
            <Button
              label="Edit"
              icon="pencil-outline"
              variant="secondary"
              onPress={() => onEdit(manual)}
            />
            {status === 'failed' && !archivedAt && (
              <Button
                label="Retry"
                icon="refresh"
                onPress={() => sendChange('post', `${url}/retry`)}
              />
            )}
          </View>
        </>
      }
    >
      {status === 'processing' && (
        <>
          <ProgressBar
            label="Pages read"
            fraction={processedPageCount / pageCount}
          />
          <AppText variant="caption" color="muted">
            {pageCount > 0
              ? `${processedPageCount} of ${formatCount(pageCount, 'page')} read`
              : 'Opening the PDF…'}
          </AppText>
        </>
      )}
      {status === 'failed' && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={manual.failureReason}
        />
      )}
      {status === 'ready' && !manual.indexComplete && (
        <AppText variant="caption" color="muted">
          Usable now. Indexing continues, including any scanned pages.
        </AppText>
      )}
      {unreadablePages.length > 0 && (
        <Notice
          title={`${formatCount(unreadablePages.length, 'unreadable page')}: ${formatShortList(unreadablePages, MAX_LISTED_PAGE_COUNT)}`}
          message="Search and answers cannot use these pages."
        />
      )}
    </ListCard>
  );
};

export default memo(AdminManualCard);
