import { ActivityIndicator } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Touchable from '../../components/Touchable.jsx';

/** A secondary action on the teal panel: outlined, or underlined with `isLink`. */
const PanelButton = ({ label, isLink = false, isBusy = false, onPress }) => (
  <Touchable
    aria-label={label}
    aria-busy={isBusy}
    onPress={onPress}
    style={tw.style(
      'items-center justify-center',
      !isLink && 'min-h-13 px-4 rounded-xl border border-white/70 bg-black/10',
    )}
  >
    {isBusy ? (
      <ActivityIndicator aria-hidden color="white" />
    ) : (
      <AppText variant="strong" color="white" style={isLink && tw`underline`}>
        {label}
      </AppText>
    )}
  </Touchable>
);

export default PanelButton;
