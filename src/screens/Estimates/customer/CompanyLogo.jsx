import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import tw from 'twrnc';

const HEIGHT = 48;
const MAX_WIDTH = 240;

/** The logo on white, which it was made for, and as wide as its proportions need. */
const CompanyLogo = ({ uri }) => {
  const [aspectRatio, setAspectRatio] = useState(1);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  return (
    <View style={tw`self-start p-1 rounded-lg bg-white`}>
      <Image
        aria-label="Company logo"
        source={{ uri }}
        resizeMode="contain"
        style={{
          height: HEIGHT,
          width: Math.min(MAX_WIDTH, HEIGHT * aspectRatio),
        }}
      />
    </View>
  );
};

export default CompanyLogo;
