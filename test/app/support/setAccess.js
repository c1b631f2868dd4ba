import { system } from '../doubles/systemServices.js';
import { getPage, selectDriver } from './adapterContract.js';

/** Sets the user's answer to every permission prompt. */
export const setAccess = selectDriver({
  native: allowsAccess => Object.assign(system, { allowsAccess }),
  async browser(allowsAccess) {
    const context = getPage().context();
    await context.clearPermissions();
    await context.grantPermissions(
      allowsAccess ? ['camera', 'microphone', 'geolocation'] : [],
    );
    await context.setGeolocation(system.coordinates);
  },
});
