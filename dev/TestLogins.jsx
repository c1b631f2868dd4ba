import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../src/components/AppText.jsx';
import { useAuth } from '../src/context/AuthContext.jsx';
import { useConfig } from '../src/context/ConfigContext.js';
import PanelButton from '../src/screens/SignIn/PanelButton.jsx';
import { createApiClient } from '../src/services/apiClient.js';
import { showErrorToast } from '../src/utils/toasts.js';
import { TEST_ACCOUNTS } from './testAccounts.js';

const TestLogins = () => {
  const { serverUrl } = useConfig();
  const { signIn } = useAuth();
  const signInAs = async email =>
    signIn(await createApiClient({ serverUrl }).post('/dev/login', { email }));
  return (
    <View style={tw`px-4 pt-3 rounded-2xl bg-black/20`}>
      <AppText variant="badge" color="white">
        TEST LOGINS
      </AppText>
      <View style={tw`flex-row flex-wrap gap-x-6`}>
        {TEST_ACCOUNTS.map(({ email }) => (
          <PanelButton
            key={email}
            label={email}
            isLink
            onPress={() => signInAs(email).catch(showErrorToast)}
          />
        ))}
      </View>
    </View>
  );
};

export default TestLogins;
