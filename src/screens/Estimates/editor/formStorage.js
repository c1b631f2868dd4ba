// Each keystroke goes to key-value storage, so that a restart loses none. `saveForm` turns them into one patch.
import { diffContent } from '@sightglass/domain/estimates/content';
import { buildEditPatch } from '@sightglass/domain/estimates/patches';
import pLimit from 'p-limit';
import {
  saveUserValue,
  selectUserValue,
} from '../../../store/userValuesSlice.js';
import { buildForm, parseForm, rebaseForm } from './draftForm.js';

const runExclusively = pLimit(1);

export const getFormKey = id => `draft:estimate:${id}`;

export function selectHasFormError(state, id) {
  const form = selectUserValue(state, getFormKey(id));
  return Boolean(form && parseForm(form).firstError);
}

const readForm = ({ store }, id) =>
  selectUserValue(store.getState(), getFormKey(id));

const writeForm = ({ store }, id, form) =>
  store.dispatch(saveUserValue(getFormKey(id), form));

/** Merges `getChanges(values)` into the form of `estimate`. */
export function editForm(workspace, estimate, getChanges) {
  const { base, values } =
    readForm(workspace, estimate.id) ?? buildForm(estimate);
  return writeForm(workspace, estimate.id, {
    base,
    values: { ...values, ...getChanges(values) },
  });
}

/**
 * Saves what parses, and resolves the first error, if any.
 *
 * @param {boolean} [options.isClosing] removes the form, unless it holds text that does not parse
 */
export const saveForm = (workspace, id, { isClosing = false } = {}) =>
  runExclusively(async () => {
    const form = readForm(workspace, id);
    if (!form) {
      return undefined;
    }
    const { content, firstError } = parseForm(form);
    const changes = diffContent(form.base, content);
    let estimate = await workspace.reader.find('estimates', id);
    if (estimate && Object.keys(changes).length > 0) {
      estimate = await workspace.syncEngine.writes.patchRecord(
        'estimates',
        id,
        buildEditPatch(form.base, changes),
      );
    }
    const savedForm = { base: content, values: readForm(workspace, id).values };
    if (savedForm.values !== form.values) {
      await writeForm(workspace, id, savedForm);
    } else if (!estimate || (isClosing && !firstError)) {
      await writeForm(workspace, id, null);
    } else {
      await writeForm(workspace, id, rebaseForm(savedForm, estimate));
    }
    return firstError;
  });

/** Gives `duplicate` the unfinished lines of an estimate that was sent elsewhere while they were being typed. */
export const moveForm = (workspace, sourceId, duplicate) =>
  runExclusively(async () => {
    const form = readForm(workspace, sourceId);
    if (form) {
      await writeForm(workspace, duplicate.id, rebaseForm(form, duplicate));
      await writeForm(workspace, sourceId, null);
    }
  });
