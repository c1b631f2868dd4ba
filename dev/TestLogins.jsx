import { View } from 'react-native';
import tw from 'twrnc';
import AppText from '../src/components/AppText.jsx';
import Button from '../src/components/Button.jsx';
import Card from '../src/components/Card.jsx';
import { useAuth } from '../src/context/AuthContext.jsx';
import { useConfig } from '../src/context/ConfigContext.js';
import { createApiClient } from '../src/services/apiClient.js';
import { TEST_ACCOUNTS } from './testAccounts.js';

const TestLogins = () => {
  const { serverUrl } = useConfig();
  const { signIn } = useAuth();
  const signInAs = async email =>
    signIn(await createApiClient({ serverUrl }).post('/dev/login', { email }));
  return (
    <Card style={tw`p-3 gap-2`}>
      <AppText variant="badge" color="muted">
        TEST LOGINS
      </AppText>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {TEST_ACCOUNTS.map(({ email }) => (
          <Button
            key={email}
            label={email}
            variant="secondary"
            onPress={() => signInAs(email)}
            style={tw`grow`}
          />
        ))}
      </View>
    </Card>
  );
};

export default TestLogins;
