const VoiceButton = () => null;

export default VoiceButton;
