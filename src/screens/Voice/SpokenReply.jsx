import { View } from 'react-native';
import tw from 'twrnc';
import MarkdownText from '../Chat/MarkdownText.jsx';
import ReplySources from '../Chat/ReplySources.jsx';

/** A reply with its citation chips after it, or "Not manual-grounded" before it. Other props go to its text. */
const SpokenReply = ({ reply, ...textProps }) => (
  <View testID="spoken-reply" style={tw`gap-3`}>
    {!reply.grounded && <ReplySources message={reply} />}
    <MarkdownText text={reply.text} {...textProps} />
    {reply.grounded && <ReplySources message={reply} />}
  </View>
);

export default SpokenReply;
