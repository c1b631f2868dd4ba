import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import PhotoImage from '../../components/PhotoImage.jsx';
import Touchable from '../../components/Touchable.jsx';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';

/** The shutter stays disabled until the promise of `onShutter` settles, that is, until the photo is stored. */
const ShutterBar = ({
  isVertical,
  isReady,
  savedPhotos,
  onShutter,
  onDone,
}) => {
  const insets = useSafeAreaInsets();
  const [releaseShutter, isSaving] = useAsyncAction(onShutter);
  const lastPhoto = savedPhotos.at(-1);
  return (
    <View
      style={[
        tw.style('items-center gap-4 p-4 bg-black', !isVertical && 'flex-row'),
        { paddingBottom: insets.bottom + 16, paddingRight: insets.right + 16 },
      ]}
    >
      <View
        aria-live="polite"
        style={tw`flex-1 items-center justify-center gap-1`}
      >
        {lastPhoto && (
          <>
            <PhotoImage photo={lastPhoto} style={tw`w-16 h-16 rounded-xl`} />
            <AppText variant="label" color="white">
              {savedPhotos.length} saved
            </AppText>
          </>
        )}
      </View>
      <Touchable
        aria-label="Shutter"
        disabled={!isReady || isSaving}
        onPress={() => releaseShutter()}
        style={tw`w-24 h-24 p-1.5 rounded-full border-4 border-white`}
      >
        <View style={tw`flex-1 justify-center rounded-full bg-white`}>
          {isSaving && <ActivityIndicator aria-hidden color="black" />}
        </View>
      </Touchable>
      <View style={tw`flex-1 items-center justify-center`}>
        {lastPhoto && <Button label="Done" onPress={onDone} />}
      </View>
    </View>
  );
};

export default ShutterBar;
