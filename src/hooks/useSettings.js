import {
  companyPatchSchema,
  resolveCompany,
  settingsPatchSchema,
} from '@sightglass/domain/settings';
import { useMemo } from 'react';
import { useAuth } from '../context/AuthContext.jsx';
import { useWorkspace } from '../context/WorkspaceContext.jsx';
import {
  COMPANY_KEY,
  COMPANY_OVERRIDES_URL,
  enqueueSettingsPatch,
  mergeUnsentPatches,
  SETTINGS_QUEUE_KEY,
  SETTINGS_URL,
} from '../sync/settingsSync.js';
import { useUserValue } from './useUserValue.js';

/**
 * Reads and changes the signed-in user's settings, offline too.
 *
 * `settings` is the User, which holds the fields of `settingsSchema`. `company` is `companyDefaults` with the user's
 * `companyOverrides` applied; an unset field is null. The save functions take only the changed fields.
 */
export function useSettings() {
  const { user, updateUser } = useAuth();
  const workspace = useWorkspace();
  const [storedCompany] = useUserValue(COMPANY_KEY);
  const [queue] = useUserValue(SETTINGS_QUEUE_KEY);

  return useMemo(() => {
    const companyOverrides = {
      ...storedCompany?.overrides,
      ...mergeUnsentPatches(queue, COMPANY_OVERRIDES_URL),
    };
    return {
      settings: user,
      company: resolveCompany(storedCompany?.defaults, companyOverrides),
      companyDefaults: resolveCompany(storedCompany?.defaults),
      companyOverrides,
      isPending: queue?.length > 0,
      async saveSettings(changes) {
        const patch = settingsPatchSchema.parse(changes);
        await Promise.all([
          enqueueSettingsPatch(workspace, SETTINGS_URL, patch),
          updateUser({ id: user.id, ...patch }),
        ]);
      },
      /** For admins; needs a connection. */
      saveCompanyDefaults: changes =>
        workspace.apiClient
          .patch('/company', changes)
          .then(workspace.syncEngine.requestSync),
      saveCompanyOverrides: changes =>
        enqueueSettingsPatch(
          workspace,
          COMPANY_OVERRIDES_URL,
          companyPatchSchema.parse(changes),
        ),
    };
  }, [user, updateUser, workspace, storedCompany, queue]);
}
