import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import ListCard from '../../components/ListCard.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useListUnitHistoryQuery } from '../../store/localApi.js';
import { formatCount, formatDay } from '../../utils/formatting.js';
import { JOB_STATUS_STYLES } from '../../utils/jobStatusStyles.js';

/** Earlier visits to the unit with the same manufacturer and serial. */
const UnitHistory = ({ unit: { jobId, manufacturer, serial } }) => {
  const navigation = useNavigation();
  const { data: visits = [] } = useListUnitHistoryQuery({
    jobId,
    manufacturer,
    serial,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (visits.length === 0) {
    return null;
  }

  const openJob = job => {
    setIsSheetOpen(false);
    navigation.push('JobDetail', { jobId: job.id });
  };

  return (
    <>
      <Button
        label={formatCount(visits.length, 'earlier visit')}
        icon="history"
        variant="text"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Unit history" onClose={() => setIsSheetOpen(false)}>
          {visits.map(({ job, findings }) => (
            <ListCard
              key={job.id}
              icon="history"
              tone={JOB_STATUS_STYLES[job.status].tone}
              title={formatDay(job.createdAt)}
              subtitle={`${job.customerName} · ${job.siteLabel}`}
              onPress={() => openJob(job)}
            >
              {findings.map(finding => (
                <View key={finding.id}>
                  <AppText variant="strong">{finding.summary}</AppText>
                  <AppText>{finding.probableCause}</AppText>
                </View>
              ))}
              {findings.length === 0 && (
                <AppText color="muted">No findings were saved.</AppText>
              )}
            </ListCard>
          ))}
        </Sheet>
      )}
    </>
  );
};

export default UnitHistory;
