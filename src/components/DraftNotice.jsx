import Notice from './Notice.jsx';

/** Tells the user that a `useDraftForm` form opened with unsaved text. */
const DraftNotice = ({ form }) =>
  form.isDraftRestored ? (
    <Notice
      tone="primary"
      icon="history"
      message="Your unsaved text is back."
      action={{ label: 'Discard draft', onPress: form.discardDraft }}
    />
  ) : null;

export default DraftNotice;
