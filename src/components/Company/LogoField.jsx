import { LIMITS } from '@sightglass/domain/limits';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import tw from 'twrnc';
import { useFileUpload } from '../../hooks/useFileUpload.js';
import Button from '../Button.jsx';
import FieldFrame from '../FieldFrame.jsx';

const LogoField = ({ control }) => {
  const { field } = useController({ control, name: 'logoDataUri' });
  const { pickFile, uploadFile } = useFileUpload({
    kind: 'image',
    maxBytes: LIMITS.photoBytes,
  });

  const chooseLogo = async () => {
    const response = (await pickFile()) && (await uploadFile('/settings/logo'));
    if (response) {
      field.onChange(response.logoDataUri);
    }
  };

  return (
    <FieldFrame label="Logo" hint="A PNG, JPEG or WebP image">
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          label="Choose logo"
          icon="image-outline"
          variant="secondary"
          onPress={chooseLogo}
        />
        {field.value ? (
          <Button
            label="Remove logo"
            variant="destructiveText"
            onPress={() => field.onChange('')}
          />
        ) : null}
      </View>
    </FieldFrame>
  );
};

export default LogoField;
