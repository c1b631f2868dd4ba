import tw from 'twrnc';
import IconButton from '../../components/IconButton.jsx';

const TorchButton = ({ camera: { capabilities, isTorchOn, toggleTorch } }) => (
  <IconButton
    icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
    label="Torch"
    role="switch"
    aria-checked={isTorchOn}
    color={isTorchOn ? 'black' : 'white'}
    disabled={!capabilities}
    onPress={toggleTorch}
    style={tw.style('w-14 h-14', isTorchOn ? 'bg-amber-300' : 'bg-white/20')}
  />
);

export default TorchButton;
