import { useConfig } from '../../context/ConfigContext.js';

const SignInScreen = () => {
  const { SignInFooter } = useConfig();
  return SignInFooter && <SignInFooter />;
};

export default SignInScreen;
