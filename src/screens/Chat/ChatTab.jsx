const ChatTab = () => null;

export default ChatTab;
