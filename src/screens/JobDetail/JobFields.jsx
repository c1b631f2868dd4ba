import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Icon from '../../components/Icon.jsx';
import JobStatusChip from '../../components/JobStatusChip.jsx';
import PendingChip from '../../components/PendingChip.jsx';
import { formatDayAndTime } from '../../utils/formatting.js';

const FieldLine = ({ icon, text }) =>
  text ? (
    <View style={tw`flex-row gap-2`}>
      <Icon name={icon} size={18} color="muted" style={tw`mt-px`} />
      <AppText
        selectable
        variant="caption"
        numberOfLines={8}
        style={tw`flex-1`}
      >
        {text}
      </AppText>
    </View>
  ) : null;

const JobFields = ({ job, showsHeading }) => (
  <View style={tw`gap-2`}>
    {showsHeading && (
      <AppText role="heading" variant="title">
        {job.siteLabel}
      </AppText>
    )}
    {(showsHeading || job.isPending) && (
      <View style={tw`flex-row flex-wrap gap-2 mb-1`}>
        {showsHeading && <JobStatusChip status={job.status} />}
        <PendingChip record={job} />
      </View>
    )}
    {!showsHeading && (
      <FieldLine icon="account-outline" text={job.customerName} />
    )}
    <FieldLine icon="map-marker-outline" text={job.address} />
    <FieldLine icon="calendar-outline" text={formatDayAndTime(job.createdAt)} />
    <FieldLine icon="note-text-outline" text={job.notes} />
  </View>
);

export default JobFields;
