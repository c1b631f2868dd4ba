import { LIMITS } from '@sightglass/domain/limits';
import { useState } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useJob } from '../../context/JobContext.js';
import { useRecords } from '../../hooks/useRecords.js';
import PhotoToggle from './PhotoToggle.jsx';
import { useChatDraft } from './useChatDraft.js';

const PAGE_SIZE = 30;

/** Attaches photos that the job already has, such as those taken without signal. */
const JobPhotoSheet = ({ onClose }) => {
  const [photoCount, setPhotoCount] = useState(PAGE_SIZE);
  const { records: photos } = useRecords('photos', useJob().job.id, {
    limit: photoCount + 1,
    isNewestFirst: true,
  });
  const { draft, canAttachPhoto, togglePhoto } = useChatDraft();
  return (
    <Sheet
      title="Attach job photos"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <AppText color="muted">
        {draft.photoIds.length} of {LIMITS.photosPerMessage} attached
      </AppText>
      <View style={tw`flex-row flex-wrap gap-1.5`}>
        {photos.slice(0, photoCount).map(({ id }, index) => {
          const isAttached = draft.photoIds.includes(id);
          return (
            <PhotoToggle
              key={id}
              photoId={id}
              size={112}
              badgeIcon={isAttached ? 'check' : null}
              role="checkbox"
              aria-label={`Photo ${index + 1}`}
              aria-checked={isAttached}
              disabled={!isAttached && !canAttachPhoto}
              onPress={() => togglePhoto(id)}
            />
          );
        })}
      </View>
      {photos.length > photoCount && (
        <Button
          label="Show older photos"
          variant="text"
          onPress={() => setPhotoCount(photoCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
};

export default JobPhotoSheet;
