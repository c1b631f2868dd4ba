import { Image, View } from 'react-native';
import tw from 'twrnc';
import AppText from '../AppText.jsx';
import IconTile from '../IconTile.jsx';

/** The company details that head an estimate. The logo is on white, as it is on paper. */
const Letterhead = ({
  company: { name, address, phone, licenceNumber, logoDataUri },
}) => {
  const details = [
    address,
    phone,
    licenceNumber && `Licence ${licenceNumber}`,
  ].filter(Boolean);
  return (
    <View style={tw`flex-row items-center gap-4`}>
      {logoDataUri ? (
        <View style={tw`p-2 rounded-xl bg-white`}>
          <Image
            aria-label="Company logo"
            source={{ uri: logoDataUri }}
            resizeMode="contain"
            style={tw`w-20 h-16`}
          />
        </View>
      ) : (
        <IconTile icon="domain" tone="neutral" size={64} />
      )}
      <View style={tw`flex-1`}>
        <AppText variant="heading" color={name ? 'text' : 'muted'}>
          {name || 'No company name yet'}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="muted">
            {details.join('\n')}
          </AppText>
        )}
      </View>
    </View>
  );
};

export default Letterhead;
