const VoiceScreen = () => null;

export default VoiceScreen;
