import tw from 'twrnc';
import { useAdapters } from '../context/AdaptersContext.js';
import { GRADIENTS } from '../utils/themeStyles.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

const AssistantButton = ({ onPress }) => {
  const { Gradient } = useAdapters();
  return (
    <Touchable
      aria-label="Ask the assistant"
      onPress={onPress}
      style={tw`absolute right-5 bottom-4 rounded-full bg-violet-600 shadow-lg`}
    >
      <Gradient
        colors={GRADIENTS.assistant}
        isDiagonal
        style={tw`w-16 h-16 rounded-full items-center justify-center`}
      >
        <Icon name="creation" size={30} color="white" />
      </Gradient>
    </Touchable>
  );
};

export default AssistantButton;
