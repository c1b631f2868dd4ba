import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Icon from '../../components/Icon.jsx';

function getStatusText({ isRunning, result }) {
  if (isRunning) {
    return 'The assistant is summarizing. You can edit or save now.';
  }
  return `${result ? 'Summarized by the assistant' : 'Taken from the reply'}. Check it before you save.`;
}

/** Says where the form's text came from. Its height is fixed, so the fields do not move under a finger. */
const SummaryStatus = ({ summary }) => {
  const color = summary.errorMessage ? 'error' : 'muted';
  return (
    <View style={tw`flex-row items-center gap-2 min-h-12 -my-2 px-1`}>
      <Icon
        name={summary.errorMessage ? 'alert-outline' : 'creation'}
        size={20}
        color={color}
      />
      <AppText
        aria-live="polite"
        variant="caption"
        color={color}
        style={tw`flex-1`}
      >
        {summary.errorMessage ?? getStatusText(summary)}
      </AppText>
      {summary.errorMessage && (
        <Button
          label="Try again"
          variant="text"
          onPress={summary.requestSummary}
        />
      )}
    </View>
  );
};

export default SummaryStatus;
