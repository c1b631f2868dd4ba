import { useEffect, useEffectEvent, useRef } from 'react';
import { useWorkspace } from '../../context/WorkspaceContext.jsx';
import { useAiRequest } from '../../hooks/useAiRequest.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { requestFindingSummary } from '../../services/repairRequests.js';

/**
 * Asks the model to reword a new `finding` that was drafted from a reply. The result fills only the fields that the
 * technician has neither changed nor passed to `markTouched`.
 */
export function useFindingSummary(form, finding) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const request = useAiRequest();
  const touchedFieldsRef = useRef(new Set());
  const isAvailable = !finding.id && Boolean(finding.messageId);

  const fillFields = summary =>
    Object.entries(summary)
      .filter(
        ([field]) =>
          !touchedFieldsRef.current.has(field) &&
          form.getValues(field) === finding[field],
      )
      .forEach(([field, value]) => form.setValue(field, value));

  const requestSummary = () => {
    request.runRequest(
      () => requestFindingSummary(workspace, finding.messageId),
      fillFields,
    );
  };

  const handleMount = useEffectEvent(() => {
    if (isAvailable && isOnline && !form.isDraftRestored) {
      requestSummary();
    }
  });
  useEffect(() => handleMount(), []);

  return {
    ...request,
    isAvailable,
    requestSummary,
    markTouched: field => touchedFieldsRef.current.add(field),
  };
}
