import { RECORD_TYPES } from '@sightglass/domain/records/recordTypes';
import { View } from 'react-native';
import tw from 'twrnc';
import { useConfirm } from '../../context/ConfirmContext.jsx';
import { useTheme } from '../../context/ThemeContext.jsx';
import { useRecordWrites } from '../../hooks/useRecords.js';
import { formatCount } from '../../utils/formatting.js';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import Card from '../Card.jsx';
import Notice from '../Notice.jsx';

const OPERATION_LABELS = {
  create: 'added',
  patch: 'edited',
  delete: 'deleted',
  upload: 'file attached',
};

/** One job's unsent writes, each with its reason and Discard, and Retry after a failure. */
const UnsentJobCard = ({
  group: { jobId, customerName, siteLabel, isDeletedOnServer, writes },
  waitingReason,
  onRestored,
}) => {
  const { styles } = useTheme();
  const { retryWrite, discardWrite, restoreAsNewJob, discardDeletedJob } =
    useRecordWrites();
  const requestConfirmation = useConfirm();
  const title = customerName ? `${customerName} · ${siteLabel}` : 'Deleted job';

  const confirmDiscard = isWholeJob =>
    requestConfirmation({
      title: isWholeJob ? 'Discard this job?' : 'Discard this change?',
      message: `${isWholeJob ? 'The job and everything in it exist' : 'It exists'} only on this tablet and cannot be brought back.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });

  if (isDeletedOnServer) {
    return (
      <Card title={title}>
        <Notice
          tone="danger"
          message={`This job was deleted on another tablet, and this tablet has ${formatCount(writes.length, 'unsent change')} to it. Restoring keeps your own records; assistant replies and their manual references are not copied.`}
        />
        <View style={tw`flex-row flex-wrap justify-end gap-2`}>
          <Button
            label="Discard"
            variant="destructiveText"
            onPress={async () =>
              (await confirmDiscard(true)) && discardDeletedJob(jobId)
            }
          />
          <Button
            label="Restore as new job"
            icon="restore"
            onPress={async () => onRestored(await restoreAsNewJob(jobId))}
          />
        </View>
      </Card>
    );
  }

  return (
    <Card title={title}>
      {writes.map(({ sequence, collection, operation, errorMessage }) => (
        <View
          key={sequence}
          style={[
            styles.border,
            tw`flex-row flex-wrap items-center justify-end gap-2 border-t pt-3`,
          ]}
        >
          <View style={tw`grow shrink basis-48`}>
            <AppText variant="strong">{`${RECORD_TYPES[collection].label} ${OPERATION_LABELS[operation]}`}</AppText>
            <AppText variant="caption" color={errorMessage ? 'error' : 'muted'}>
              {errorMessage ?? waitingReason}
            </AppText>
          </View>
          <View style={tw`flex-row gap-2`}>
            <Button
              label="Discard"
              variant="destructiveText"
              onPress={async () =>
                (await confirmDiscard(
                  collection === 'jobs' && operation === 'create',
                )) && discardWrite(sequence)
              }
            />
            {errorMessage && (
              <Button
                label="Retry"
                variant="secondary"
                onPress={() => retryWrite(sequence)}
              />
            )}
          </View>
        </View>
      ))}
    </Card>
  );
};

export default UnsentJobCard;
