// Change notification topics. A collection name is also a topic.
export const ALL_RECORDS_TOPIC = 'allRecords';
export const OUTBOX_TOPIC = 'outbox';
export const getValueTopic = key => `value:${key}`;
export const DELETED_JOB_TOPIC_PREFIX = 'deletedJob:';
