import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { createApiClient } from '../services/apiClient.js';
import { useAdapters } from './AdaptersContext.js';
import { useConfig } from './ConfigContext.js';
import { useTheme } from './ThemeContext.jsx';

const AuthContext = createContext(null);

/** Makes the signed-in user's `theme` setting this tablet's theme. */
function useUserTheme(theme) {
  const { preference, savePreference } = useTheme();
  useEffect(() => {
    if (theme && theme !== preference) {
      savePreference(theme);
    }
  }, [theme, preference, savePreference]);
}

/** Keeps `{token, user}` in the keychain, so that a stored session works offline. */
export const AuthProvider = ({ children }) => {
  const { keychain } = useAdapters();
  const { serverUrl } = useConfig();
  const [session, setSession] = useState();
  const sessionRef = useRef(null);
  useUserTheme(session?.user.theme);

  const actions = useMemo(() => {
    const applySession = nextSession => {
      sessionRef.current = nextSession;
      setSession(nextSession);
    };
    const saveSession = nextSession => {
      applySession(nextSession);
      return nextSession
        ? keychain.writeSecret(JSON.stringify(nextSession))
        : keychain.clearSecret();
    };
    return {
      // An unreadable keychain entry leads to Sign-in; the user's work is stored elsewhere.
      restoreSession: () =>
        keychain
          .readSecret()
          .then(JSON.parse)
          .then(applySession, () => applySession(null)),
      signIn: ({ token, user }) => saveSession({ token, user }),
      async signOut() {
        const { token } = sessionRef.current;
        await saveSession(null);
        // Offline, the token cannot be revoked; it is gone from this tablet and expires on the server.
        await createApiClient({ serverUrl, token })
          .post('/auth/signout')
          .catch(() => {});
      },
      // A late response to an earlier session must not affect the current one.
      expireSession: token =>
        sessionRef.current?.token === token && saveSession(null),
      /** Merges `fields` into the signed-in user, provided that `fields.id` is theirs. */
      updateUser(fields) {
        const current = sessionRef.current;
        const user = { ...current?.user, ...fields };
        const isChanged =
          current?.user.id === user.id &&
          JSON.stringify(current.user) !== JSON.stringify(user);
        return isChanged && saveSession({ ...current, user });
      },
    };
  }, [keychain, serverUrl]);

  useEffect(() => {
    actions.restoreSession();
  }, [actions]);

  const value = useMemo(
    () => ({ ...actions, token: session?.token, user: session?.user }),
    [actions, session],
  );
  return session === undefined ? null : (
    <AuthContext value={value}>{children}</AuthContext>
  );
};

export const useAuth = () => useContext(AuthContext);
